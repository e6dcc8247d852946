import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import {
  useCreateFlags,
  useUpdateFlag,
  type Flag,
} from '../../hooks/queries/useFlags';
import { getFieldErrorText } from '../../i18n/errorText';
import { limits } from '../../services/api';
import { useIsOnline } from '../../store/connectionStore';
import { showToast } from '../../store/toastStore';
import { createTextValidator } from '../../utils/validation';
import { Button } from '../Button';
import { DiscardPrompt } from '../DiscardPrompt';
import { ErrorNotice, OfflineNotice } from '../Notice';
import { SheetPanel } from '../Sheet/SheetPanel';
import { SheetPortal } from '../Sheet/SheetPortal';
import { TextField } from '../TextField';

/** Closes the sheet and runs `onLeft`, after asking about an unsaved note. */
type LeaveSheet = (onLeft?: () => void) => void;

interface FlagPanelProps {
  onClose: () => void;
  classId: string;
  studentId: string;
  studentName: string;
  /** Edits this flag's note instead of adding a flag. */
  flag?: Flag;
  /** Replaces the title. */
  renderHeader?: (leaveSheet: LeaveSheet) => ReactNode;
}

const validateNote = createTextValidator({
  min: 0,
  max: limits.flagNoteMaxLength,
});

function FlagPanel({
  onClose,
  classId,
  studentId,
  studentName,
  flag,
  renderHeader,
}: FlagPanelProps) {
  const { t } = useTranslation('flags');
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const createFlags = useCreateFlags(classId);
  const updateFlag = useUpdateFlag();
  const mutation = flag ? updateFlag : createFlags;
  const [editedNote, setEditedNote] = useState<string | null>(null);
  const [pendingExit, setPendingExit] = useState<{ onLeft?: () => void }>();
  const savedNote = flag?.note ?? '';
  const note = editedNote ?? savedNote;
  const noteError = validateNote(note);

  function closeSheet(onLeft?: () => void) {
    onClose();
    onLeft?.();
  }

  const leaveSheet: LeaveSheet = onLeft =>
    note.trim() === savedNote ? closeSheet(onLeft) : setPendingExit({ onLeft });

  function handleFlagged() {
    haptics.trigger('success');
    showToast({ message: t('flaggedStudent', { name: studentName }) });
    closeSheet();
  }

  function saveNote() {
    if (flag) {
      const onSuccess = () => closeSheet();
      updateFlag.mutate({ id: flag.id, note }, { onSuccess });
    } else {
      const onSuccess = handleFlagged;
      createFlags.mutate({ studentIds: [studentId], note }, { onSuccess });
    }
  }

  const footer = pendingExit ? (
    <DiscardPrompt
      onDiscard={() => closeSheet(pendingExit.onLeft)}
      onCancel={() => setPendingExit(undefined)}
    />
  ) : (
    <>
      <OfflineNotice />
      <ErrorNotice error={mutation.error} />
      <Button
        variant="accent"
        icon={FlagIcon}
        label={t(flag ? 'saveNote' : 'flagForIntervention')}
        isLoading={mutation.isPending}
        isDisabled={!isOnline || noteError !== undefined}
        onPress={saveNote}
      />
    </>
  );
  return (
    <SheetPanel
      onClose={() => leaveSheet()}
      title={studentName}
      isTitleHidden={renderHeader !== undefined}
      footer={footer}
    >
      {renderHeader?.(leaveSheet)}
      <TextField
        multiline
        label={t('noteLabel')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={setEditedNote}
        characterLimit={limits.flagNoteMaxLength}
        error={noteError && getFieldErrorText(noteError)}
      />
    </SheetPanel>
  );
}

export function FlagSheet({
  isVisible,
  ...panelProps
}: FlagPanelProps & { isVisible: boolean }) {
  return (
    <SheetPortal isVisible={isVisible}>
      <FlagPanel {...panelProps} />
    </SheetPortal>
  );
}
