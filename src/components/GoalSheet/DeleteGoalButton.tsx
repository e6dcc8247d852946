import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGoal } from '../../hooks/queries/useGoals';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteGoalButtonProps {
  goalId: string;
  onDeleted: () => void;
}

export function DeleteGoalButton({ goalId, onDeleted }: DeleteGoalButtonProps) {
  const { t } = useTranslation(['goals', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteGoal = useDeleteGoal();

  function closeConfirmation() {
    setIsConfirming(false);
    deleteGoal.reset();
  }

  function handleDeleted() {
    closeConfirmation();
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('delete.action')}
        variant="secondary"
        size="small"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={closeConfirmation}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={deleteGoal.isPending}
        error={deleteGoal.error}
        onConfirm={() =>
          deleteGoal.mutate(goalId, { onSuccess: handleDeleted })
        }
      />
    </>
  );
}
