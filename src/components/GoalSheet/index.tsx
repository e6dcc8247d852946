import { FORM_ERROR } from 'final-form';
import { useTranslation } from 'react-i18next';
import { useDeleteGoal, useSaveGoal } from '../../hooks/queries/useGoals';
import { limits } from '../../services/api';
import { parseTargetPct, type GoalValues } from '../../utils/goals';
import { DeleteButton } from '../DeleteButton';
import { FormSheet } from '../FormSheet';

import { DueDateField } from './DueDateField';
import { SkillField } from './SkillField';
import { TargetField } from './TargetField';

interface GoalSheetProps {
  /** Null hides the sheet. */
  initialValues: GoalValues | null;
  onClose: () => void;
  onSaved?: () => void;
}

export function GoalSheet({ initialValues, onClose, onSaved }: GoalSheetProps) {
  const { t } = useTranslation('goals');
  const saveGoal = useSaveGoal();
  const deleteGoal = useDeleteGoal();
  const goalId = initialValues?.goalId;

  async function handleSubmit({ standard, dueDate, ...values }: GoalValues) {
    const targetPct = parseTargetPct(values.targetPct);
    if (!standard || targetPct === null) {
      return;
    }
    try {
      const { standardId } = standard;
      await saveGoal.mutateAsync({
        id: goalId,
        standardId,
        targetPct,
        dueDate,
      });
      onClose();
      onSaved?.();
    } catch (error) {
      return { [FORM_ERROR]: error };
    }
  }

  return (
    <FormSheet<GoalValues>
      isVisible={initialValues !== null}
      onClose={onClose}
      title={t(goalId ? 'form.editTitle' : 'create')}
      submitLabel={t('form.submit')}
      initialValues={initialValues ?? undefined}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <SkillField
            targetPct={
              parseTargetPct(values.targetPct ?? '') ?? limits.maxTargetPct
            }
          />
          <TargetField />
          <DueDateField />
          {goalId && (
            <DeleteButton
              label={t('delete.action')}
              title={t('delete.title')}
              message={t('delete.message')}
              onDelete={() => deleteGoal.mutateAsync(goalId).then(onClose)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
