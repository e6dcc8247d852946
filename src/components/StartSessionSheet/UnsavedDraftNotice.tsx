import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useDraftState } from '../../hooks/useDrafts';
import { hasUnsavedEdits } from '../../store/drafts';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Column } from '../Stack';

interface UnsavedDraftNoticeProps {
  assessmentId: string;
  onOpenEditor: (assessmentId: string) => void;
}

/** A session uses the server's version. Renders nothing unless this device has newer edits. */
export function UnsavedDraftNotice({
  assessmentId,
  onOpenEditor,
}: UnsavedDraftNoticeProps) {
  const { t } = useTranslation('live');
  const draft = useDraftState().drafts[assessmentId];
  if (!draft || !hasUnsavedEdits(draft)) {
    return null;
  }
  return (
    <Column gap="sm">
      <Notice message={t('start.unsavedDraft')} />
      <Button
        size="small"
        variant="secondary"
        icon={Pencil}
        label={t('start.finishDraft')}
        onPress={() => onOpenEditor(assessmentId)}
      />
    </Column>
  );
}
