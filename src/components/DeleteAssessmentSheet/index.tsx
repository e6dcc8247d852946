import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteAssessment } from '../../hooks/queries/useAssessments';
import { useLiveSessions } from '../../hooks/queries/useLiveSessions';
import { showToast } from '../../store/toastStore';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteAssessmentSheetProps {
  /** Null hides the sheet. */
  assessment: { id: string; title: string } | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteAssessmentSheet({
  assessment,
  onClose,
  onDeleted,
}: DeleteAssessmentSheetProps) {
  const { t } = useTranslation(['assessments', 'common', 'errors']);
  const navigation = useNavigation();
  const liveSession = useLiveSessions().data?.find(
    session => session.assessmentId === assessment?.id,
  );
  const deleteAssessment = useDeleteAssessment();

  async function handleConfirm() {
    if (assessment) {
      await deleteAssessment.mutateAsync(assessment.id);
      showToast({ message: t('delete.done') });
      onDeleted?.();
    }
  }

  function openSession() {
    onClose();
    if (liveSession) {
      navigation.navigate('LiveSession', { sessionId: liveSession.id });
    }
  }

  return (
    <>
      <ConfirmSheet
        isVisible={liveSession !== undefined}
        onClose={onClose}
        icon={Radio}
        title={t('delete.liveTitle')}
        message={t('errors:codes.assessmentLive')}
        confirmLabel={t('delete.openSession')}
        onConfirm={openSession}
      />
      <ConfirmRequestSheet
        isDestructive
        isVisible={assessment !== null && !liveSession}
        onClose={onClose}
        icon={Trash}
        title={t('delete.title', { title: assessment?.title })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={handleConfirm}
      />
    </>
  );
}
