import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Column } from '../Stack';

const ROW_WIDTHS = ['70%', '55%', '80%'] as const;

/** A headline figure with its chart, then a card of bars. */
export function AnalyticsSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width={84} height={32} />
        <SkeletonBlock height={116} />
      </Card>
      <Card>
        <SkeletonBlock width="55%" height={20} />
        {ROW_WIDTHS.map(width => (
          <Column key={width} gap="sm">
            <SkeletonBlock width={width} height={16} />
            <SkeletonBlock height={8} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
