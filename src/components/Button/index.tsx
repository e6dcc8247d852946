import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getButtonColors, type ButtonVariant } from './buttonColors';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Spoken instead of `label`, where several buttons share one label. */
  spokenLabel?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows progress and ignores further taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(
    colors,
    variant,
    isDisabled,
  );
  const iconSize = size === 'large' ? 20 : 17;
  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        isFlexible && styles.flexible,
        { backgroundColor: background },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size="small" color={foreground} />
      )}
      {!isLoading && Icon && <Icon size={iconSize} color={foreground} />}
      <Text
        variant="bodyStrong"
        align="center"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={[
          styles.label,
          size === 'large' ? styles.largeLabel : styles.smallLabel,
        ]}
      >
        {label}
      </Text>
      {!isLoading && TrailingIcon && (
        <TrailingIcon size={iconSize} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  smallLabel: { fontSize: 14 },
});
