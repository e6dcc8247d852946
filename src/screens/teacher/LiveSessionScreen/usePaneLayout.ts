import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';

const NARROW_WIDTH = 385;
const DENSE_WIDTH = 350;

/** The room in one pane, which on a tablet is half of the window. */
export function usePaneLayout() {
  const { width, fontScale } = useWindowDimensions();
  const { isWide, isShort } = useLayout();
  const scaledWidth = (isWide ? width / 2 : width) / fontScale;
  return {
    /** Four tabs, or both totals at full size, do not fit on one line. */
    isNarrow: scaledWidth < NARROW_WIDTH,
    /** A small phone or large text: the controls shrink to leave the grid its room. */
    isDense: isShort || scaledWidth < DENSE_WIDTH,
  };
}
