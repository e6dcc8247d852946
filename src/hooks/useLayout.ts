import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < 350;
  const isShort = height < 750;
  return {
    /** A tablet. */
    isWide: width >= sizes.wideLayoutWidth,
    /** Side-by-side labels do not fit: a 320 pt screen or large text. */
    isCompact,
    /** A small phone, or a tablet's split screen. */
    isShort,
    /** Few lines of text fit in the window: a small phone or large text. */
    isDense: isShort || isCompact,
    /** The horizontal padding that centres content and caps its width. */
    gutter: Math.max(spacing.lg, (width - sizes.maxContentWidth) / 2),
  };
}
