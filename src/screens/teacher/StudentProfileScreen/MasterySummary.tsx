import { useTranslation } from 'react-i18next';
import { HeroRingCard } from '../../../components/HeroRingCard';
import { formatNotEnoughData, formatPoints } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';

export function MasterySummary({
  mastery,
}: {
  mastery: Schemas['MasteryTotals'];
}) {
  const { t } = useTranslation(['analytics', 'common']);
  const count = mastery.questionCount;
  return (
    <HeroRingCard
      percent={mastery.masteryPct}
      title={t('profile.overallMastery')}
      caption={
        mastery.masteryPct === null
          ? formatNotEnoughData(count)
          : `${formatPoints(mastery)} · ${t('common:questionCount', { count })}`
      }
    />
  );
}
