import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatPercent } from '../../i18n/format';
import { summarizeTrend, type TrendPoint } from '../../utils/trend';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  title: string;
  /** Oldest first. */
  points: TrendPoint[];
  /** Replaces the chart when there are no points. */
  emptyMessage: string;
  onSelectPoint: (point: TrendPoint) => void;
}

function ChangeBadge({ changePct }: { changePct: number }) {
  const { t } = useTranslation('mastery');
  const count = Math.round(Math.abs(changePct));
  if (count === 0) {
    return <Badge icon={MoveRight} label={t('trend.steady')} />;
  }
  return changePct > 0 ? (
    <Badge tone="correct" icon={TrendingUp} label={t('trend.up', { count })} />
  ) : (
    <Badge
      tone="warning"
      icon={TrendingDown}
      label={t('trend.down', { count })}
    />
  );
}

export function TrendCard({
  title,
  points,
  emptyMessage,
  onSelectPoint,
}: TrendCardProps) {
  const { t } = useTranslation('mastery');
  const { meanPct, changePct } = summarizeTrend(points);
  const [firstPoint] = points;
  const lastPoint = points[points.length - 1];
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Column style={styles.headline}>
          <Text variant="caption" role="heading" isSecondary>
            {title}
          </Text>
          <Text variant="display">{formatPercent(meanPct)}</Text>
        </Column>
        {changePct !== null && <ChangeBadge changePct={changePct} />}
      </Row>
      {firstPoint && lastPoint ? (
        <TrendChart
          points={points}
          onSelectPoint={onSelectPoint}
          label={t('trend.label', {
            title,
            count: points.length,
            firstPercent: formatPercent(firstPoint.percent),
            firstDate: formatDate(firstPoint.startedAt),
            lastPercent: formatPercent(lastPoint.percent),
            lastDate: formatDate(lastPoint.startedAt),
          })}
        />
      ) : (
        <Text isSecondary>{emptyMessage}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { flexGrow: 1, flexBasis: 170 } });
