import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';

const FULL_LAYOUT_HEIGHT = 700;

/** True on a small screen or with large text, where the controls shrink to leave the grid its room. */
export function useIsDense(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useLayout().isCompact || height / fontScale < FULL_LAYOUT_HEIGHT;
}
