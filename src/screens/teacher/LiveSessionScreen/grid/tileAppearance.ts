import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { Colors } from '../../../../theme';
import type { TileState } from '../../../../utils/liveSession/types';

/** A tile's state, or for a student without an answer, whether they are connected. */
export type DisplayState = TileState | 'here' | 'away';

/** Each state has its own icon, so that none depends on colour. */
const ICONS = {
  correct: Check,
  wrong: X,
  answered: CircleDot,
  waiting: Ellipsis,
  here: UserCheck,
  away: WifiOff,
};

function getTileColors(colors: Colors, state: DisplayState) {
  switch (state) {
    case 'here':
      return { fill: colors.waiting, onFill: colors.text };
    case 'waiting':
      return { fill: colors.waiting, onFill: colors.textSecondary };
    case 'away':
      return { fill: colors.background, onFill: colors.textSecondary };
    default:
      return colors[state];
  }
}

export function getTileAppearance(colors: Colors, state: DisplayState) {
  const { fill, onFill } = getTileColors(colors, state);
  return { Icon: ICONS[state], fill, onFill };
}
