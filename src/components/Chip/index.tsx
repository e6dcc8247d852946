import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` for a chip that opens a picker instead of holding a selection. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon: Icon,
  trailingIcon: TrailingIcon,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 256,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
