import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../i18n/format';
import type { Schemas } from '../../../services/api';
import { useTheme } from '../../../theme';
import { getSuggestedTargetPct } from '../../../utils/goals';

interface SuggestionCardProps {
  skill: Schemas['Mastery'];
  onPress: () => void;
}

export function SuggestionCard({ skill, onPress }: SuggestionCardProps) {
  const { t } = useTranslation('goals');
  const { colors } = useTheme();
  return (
    <Card variant="accentSoft">
      <Row gap="sm">
        <Lightbulb size={19} color={colors.text} />
        <Text variant="bodyStrong" role="heading">
          {t('suggestion.title')}
        </Text>
      </Row>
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
