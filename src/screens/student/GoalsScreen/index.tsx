import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GoalSheet } from '../../../components/GoalSheet';
import { GoalSuggestionCard } from '../../../components/GoalSuggestionCard';
import { LargeHeader } from '../../../components/LargeHeader';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { useGoals } from '../../../hooks/queries/useGoals';
import { useProgress } from '../../../hooks/queries/useProgress';
import {
  createGoalValues,
  findSuggestedSkill,
  toGoalValues,
  type GoalValues,
} from '../../../utils/goals';
import { GoalCard } from './GoalCard';

export function GoalsScreen() {
  const { t } = useTranslation(['goals', 'common']);
  const query = useGoals();
  const progress = useProgress();
  const [editedValues, setEditedValues] = useState<GoalValues | null>(null);
  const goals = query.data ?? [];
  const hasGoals = goals.length > 0;
  const suggestedSkill =
    query.data && findSuggestedSkill(progress.data?.standards ?? [], goals);

  const createButton = (
    <Button
      label={t('create')}
      icon={Plus}
      size={hasGoals ? 'small' : 'large'}
      onPress={() => setEditedValues(createGoalValues())}
    />
  );
  const summary = t('summary', {
    count: goals.filter(goal => goal.isMet).length,
    total: goals.length,
  });

  return (
    <Screen hasGradient>
      <ScreenList
        items={goals}
        getKey={goal => goal.id}
        renderItem={goal => (
          <GoalCard
            goal={goal}
            onPress={() => setEditedValues(toGoalValues(goal))}
          />
        )}
        onRefresh={() => Promise.all([query.refetch(), progress.refetch()])}
        header={
          <LargeHeader
            title={t('common:tabs.goals')}
            overline={hasGoals ? summary : undefined}
            action={hasGoals && createButton}
          />
        }
        placeholder={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon={Target}
                title={t('empty.title')}
                message={t('empty.message')}
              >
                {createButton}
              </EmptyState>
            )}
          </QueryState>
        }
        footer={
          suggestedSkill && (
            <GoalSuggestionCard
              skill={suggestedSkill}
              onPress={() => setEditedValues(createGoalValues(suggestedSkill))}
            />
          )
        }
      />
      <GoalSheet
        initialValues={editedValues}
        onClose={() => setEditedValues(null)}
      />
    </Screen>
  );
}
