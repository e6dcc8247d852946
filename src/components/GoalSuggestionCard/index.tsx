import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { TipHeading } from '../TipHeading';
import { formatPercent } from '../../i18n/format';
import type { Schemas } from '../../services/api';
import { getSuggestedTargetPct } from '../../utils/goals';

interface GoalSuggestionCardProps {
  skill: Schemas['Mastery'];
  onPress: () => void;
}

export function GoalSuggestionCard({
  skill,
  onPress,
}: GoalSuggestionCardProps) {
  const { t } = useTranslation('goals');

  return (
    <Card variant="accentSoft">
      <TipHeading title={t('suggestion.title')} />
      <Text>
        {t('suggestion.message', {
          description: skill.description,
          mastery: formatPercent(skill.masteryPct),
          target: formatPercent(getSuggestedTargetPct(skill.masteryPct)),
        })}
      </Text>
      <Button
        label={t('suggestion.action', { code: skill.code })}
        variant="surface"
        size="small"
        icon={Target}
        onPress={onPress}
      />
    </Card>
  );
}
