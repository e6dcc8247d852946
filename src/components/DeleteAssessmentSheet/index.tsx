import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteAssessment } from '../../hooks/queries/useAssessments';
import { showToast } from '../../store/toastStore';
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
  const { t } = useTranslation(['assessments', 'common']);
  const deleteAssessment = useDeleteAssessment();

  function handleClose() {
    deleteAssessment.reset();
    onClose();
  }

  function handleDeleted() {
    handleClose();
    showToast({ message: t('delete.done') });
    onDeleted?.();
  }

  // mutate's own callbacks are skipped after an unmount, and removing the draft unmounts the editor.
  async function handleConfirm() {
    try {
      if (assessment) {
        await deleteAssessment.mutateAsync(assessment.id);
        handleDeleted();
      }
    } catch {
      // The sheet shows deleteAssessment.error.
    }
  }

  return (
    <ConfirmSheet
      isVisible={assessment !== null}
      onClose={handleClose}
      isDestructive
      icon={Trash}
      title={t('delete.title', { title: assessment?.title })}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      isLoading={deleteAssessment.isPending}
      error={deleteAssessment.error}
      onConfirm={handleConfirm}
    />
  );
}
