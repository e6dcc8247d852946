import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTheme } from '../../theme';
import type { TileState } from '../../utils/liveSession/types';

const ICONS = {
  correct: CircleCheck,
  wrong: CircleX,
  answered: CircleDot,
  waiting: Hourglass,
};

/** Decorative: the spoken label of its row names the state. */
export function TileStateIcon({
  state,
  size = 22,
}: {
  state: TileState;
  size?: number;
}) {
  const { colors, isDark } = useTheme();
  const Icon = ICONS[state];
  const color =
    state === 'waiting'
      ? colors.textSecondary
      : colors[state][isDark ? 'text' : 'fill'];
  return <Icon size={size} color={color} />;
}
