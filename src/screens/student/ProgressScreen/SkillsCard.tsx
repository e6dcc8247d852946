import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { GoalSuggestionCard } from '../../../components/GoalSuggestionCard';
import { MasteryRow } from '../../../components/MasteryRow';
import { SectionCard } from '../../../components/SectionCard';
import { useGoals } from '../../../hooks/queries/useGoals';
import type { Schemas } from '../../../services/api';
import { findSuggestedSkill } from '../../../utils/goals';

const INITIAL_SKILL_COUNT = 8;

type Mastery = Schemas['Mastery'];

interface SkillsCardProps {
  skills: Mastery[];
  onCreateGoal: (skill: Mastery) => void;
}

/** Strongest first, then those without enough data. */
function compareSkills(first: Mastery, second: Mastery) {
  return (second.masteryPct ?? -1) - (first.masteryPct ?? -1);
}

export function SkillsCard({ skills, onCreateGoal }: SkillsCardProps) {
  const { t } = useTranslation('progress');
  const goals = useGoals().data;
  const suggestedSkill = goals && findSuggestedSkill(skills, goals);
  return (
    <>
      <SectionCard title={t('skills')}>
        <ExpandableRows
          items={[...skills].sort(compareSkills)}
          initialCount={INITIAL_SKILL_COUNT}
          getKey={skill => skill.standardId}
          renderItem={skill => <MasteryRow mastery={skill} />}
        />
      </SectionCard>
      {suggestedSkill && (
        <GoalSuggestionCard
          skill={suggestedSkill}
          onPress={() => onCreateGoal(suggestedSkill)}
        />
      )}
    </>
  );
}
