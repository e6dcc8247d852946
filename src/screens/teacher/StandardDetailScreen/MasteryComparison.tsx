import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../i18n/format';
import { formatNotEnoughData } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { useTheme } from '../../../theme';
import { getMasteryTone } from '../../../utils/mastery';

interface MasteryFigureProps {
  title: string;
  percent: number;
  caption: string;
}

function MasteryFigure({ title, percent, caption }: MasteryFigureProps) {
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      isFlexible
      accessible
      role="group"
      aria-label={`${title}, ${formatPercent(percent)}, ${caption}`}
    >
      <Text variant="label">{title}</Text>
      <Text variant="display">{formatPercent(percent)}</Text>
      <ProgressBar
        segments={[{ percent, color: colors[getMasteryTone(percent)].fill }]}
      />
      <Text variant="caption" isSecondary>
        {caption}
      </Text>
    </Column>
  );
}

interface MasteryComparisonProps {
  overall: Schemas['Mastery'];
  recent: Schemas['MasteryTotals'];
}

export function MasteryComparison({ overall, recent }: MasteryComparisonProps) {
  const { t } = useTranslation(['analytics', 'common']);
  return (
    <Card>
      <Text variant="heading" role="heading">
        {overall.description || overall.code}
      </Text>
      {overall.masteryPct === null || recent.masteryPct === null ? (
        <Text isSecondary>{formatNotEnoughData(overall.questionCount)}</Text>
      ) : (
        <Row gap="xl" align="flex-start">
          <MasteryFigure
            title={t('standard.overall')}
            percent={overall.masteryPct}
            caption={t('common:questionCount', {
              count: overall.questionCount,
            })}
          />
          <MasteryFigure
            title={t('standard.recent')}
            percent={recent.masteryPct}
            caption={t('standard.latestQuestions', {
              questionCount: recent.questionCount,
            })}
          />
        </Row>
      )}
    </Card>
  );
}
