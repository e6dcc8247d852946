import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';

const FULL_LAYOUT_WIDTH = 385;

/** True where four tabs, or both totals at full size, do not fit on one line. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const paneWidth = useLayout().isWide ? width / 2 : width;
  return paneWidth / fontScale < FULL_LAYOUT_WIDTH;
}
