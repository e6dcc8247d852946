import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGoal } from '../../hooks/queries/useGoals';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';

interface DeleteGoalButtonProps {
  goalId: string;
  onDeleted: () => void;
}

export function DeleteGoalButton({ goalId, onDeleted }: DeleteGoalButtonProps) {
  const { t } = useTranslation(['goals', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteGoal = useDeleteGoal();
  return (
    <>
      <Button
        label={t('delete.action')}
        variant="secondary"
        size="small"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() => deleteGoal.mutateAsync(goalId).then(onDeleted)}
      />
    </>
  );
}
