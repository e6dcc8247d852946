import { formatPercent } from '../../i18n/format';
import { getMasteryTone } from '../../utils/mastery';
import { Badge } from '../Badge';

/** A percentage in its band's colour, or a dash. */
export function PercentBadge({ percent }: { percent: number | null }) {
  return (
    <Badge
      label={formatPercent(percent)}
      tone={percent === null ? 'neutral' : getMasteryTone(percent)}
    />
  );
}
