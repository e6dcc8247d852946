import { useTranslation } from 'react-i18next';
import { formatPoints, formatQuestionsSoFar } from '../../i18n/masteryText';
import type { Schemas } from '../../services/api';
import { PercentBarRow } from '../PercentBarRow';

interface MasteryRowProps {
  mastery: Schemas['Mastery'];
  /** Adds the points earned and possible to "Not enough data". */
  hasPoints?: boolean;
  onPress?: () => void;
}

export function MasteryRow({ mastery, hasPoints, onPress }: MasteryRowProps) {
  const { t } = useTranslation('mastery');
  const countText = formatQuestionsSoFar(mastery.questionCount);
  const caption = hasPoints
    ? `${countText} · ${formatPoints(mastery)}`
    : countText;
  return (
    <PercentBarRow
      prefix={mastery.code}
      title={mastery.description}
      percent={mastery.masteryPct}
      placeholder={t('notEnoughData')}
      caption={mastery.masteryPct === null ? caption : undefined}
      onPress={onPress}
    />
  );
}
