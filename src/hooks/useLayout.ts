import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** A tablet or a phone in landscape. */
    isWide: width >= sizes.wideLayoutWidth,
    /** Side-by-side labels do not fit: a 320 pt screen or large text. */
    isCompact: width / fontScale < 350,
    /** A small phone, or any phone in landscape. */
    isShort: height < 750,
    /** The horizontal padding that centres content and caps its width. */
    gutter: Math.max(spacing.lg, (width - sizes.maxContentWidth) / 2),
  };
}
