import Check from 'lucide-react-native/icons/check';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import {
  useCreateFlags,
  useDeleteFlags,
  type Flag,
} from '../../hooks/queries/useFlags';
import { limits } from '../../services/api';
import { useIsOnline } from '../../store/connectionStore';
import { showErrorToast, showToast } from '../../store/toastStore';
import { truncateText } from '../../utils/text';
import { Button, type ButtonProps } from '../Button';

interface FlagAllButtonProps extends Pick<ButtonProps, 'variant'> {
  classId: string;
  studentIds: string[];
  note: string;
  /** The class's open flags. Students who already have this note are skipped. */
  openFlags?: Flag[];
}

/** A note can quote an answer, which may be longer than a note's limit. */
function truncateNote(note: string) {
  const limit = limits.flagNoteMaxLength;
  return note.length > limit ? `${truncateText(note, limit - 1)}…` : note;
}

/** Flags a group in one tap, and offers Undo in a toast. */
export function FlagAllButton({
  classId,
  studentIds,
  note: fullNote,
  openFlags = [],
  variant = 'secondary',
}: FlagAllButtonProps) {
  const { t } = useTranslation(['flags', 'common']);
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const createFlags = useCreateFlags(classId);
  const deleteFlags = useDeleteFlags();
  const note = truncateNote(fullNote);
  const unflaggedIds = studentIds.filter(
    id => !openFlags.some(flag => flag.studentId === id && flag.note === note),
  );
  const isFlagged = unflaggedIds.length === 0;

  function showUndoToast({ items }: { items: Flag[] }) {
    haptics.trigger('success');
    showToast({
      message: t('flaggedStudents', { count: items.length }),
      action: {
        label: t('common:undo'),
        onPress: () => deleteFlags.mutateAsync(items).catch(showErrorToast),
      },
    });
  }

  const label = isFlagged
    ? t('flagged')
    : t('flagAll', { count: studentIds.length });
  return (
    <Button
      size="small"
      variant={variant}
      icon={isFlagged ? Check : FlagIcon}
      label={label}
      spokenLabel={`${label}, ${note}`}
      isLoading={createFlags.isPending}
      isDisabled={isFlagged || !isOnline}
      onPress={() =>
        createFlags
          .mutateAsync({ studentIds: unflaggedIds, note })
          .then(showUndoToast, showErrorToast)
      }
    />
  );
}
