import { useLayout } from '../../hooks/useLayout';
import { formatPercent } from '../../i18n/format';
import type { Schemas } from '../../services/api';
import { FormatIcon } from '../FormatIcon';
import { ListRow } from '../ListRow';
import { PercentBadge } from '../PercentBadge';

interface SessionRowProps {
  session: Pick<Schemas['ClassSession'], 'title' | 'format'>;
  subtitle: string;
  /** Null shows no figure, so `subtitle` says why. */
  percent: number | null;
  onPress: () => void;
}

export function SessionRow({
  session: { title, format },
  subtitle,
  percent,
  onPress,
}: SessionRowProps) {
  const { isCompact } = useLayout();
  const spokenPercent = percent === null ? [] : [formatPercent(percent)];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      spokenLabel={[title, subtitle, ...spokenPercent].join(', ')}
      leading={!isCompact && <FormatIcon format={format} size={40} />}
      trailing={percent === null ? null : <PercentBadge percent={percent} />}
      onPress={onPress}
    />
  );
}
