import type { Tag } from '../../utils/assessments';
import { Badge } from '../Badge';

interface TagBadgesProps {
  tags: Tag[];
  /** The rest are counted in one more badge. */
  maxCount?: number;
}

/** Put it in a wrapping Row. */
export function TagBadges({ tags, maxCount = tags.length }: TagBadgesProps) {
  const hiddenCount = tags.length - maxCount;
  return (
    <>
      {tags.slice(0, maxCount).map(tag => (
        <Badge key={tag.id} tone="accentSoft" label={tag.code} />
      ))}
      {hiddenCount > 0 && <Badge tone="accentSoft" label={`+${hiddenCount}`} />}
    </>
  );
}
