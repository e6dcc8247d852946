import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { typography, useTheme, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A value from `theme.colors`. */
  color?: string;
  isSecondary?: boolean;
  align?: 'center' | 'right';
}

/** Large variants grow less, as the platforms' own type ramps do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
};

export function Text({
  variant = 'body',
  color,
  isSecondary = false,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: color ?? defaultColor, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
