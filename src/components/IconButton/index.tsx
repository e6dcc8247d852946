import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { createStyles, radius, sizes, useTheme } from '../../theme';
import { getButtonColors, type ButtonVariant } from '../Button/buttonColors';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = getButtonColors(
    colors,
    variant,
    isDisabled,
  );
  const color = variant === 'plain' ? colors.textSecondary : foreground;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        variant === 'surface' && styles.raised,
        { backgroundColor: background },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={21} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: shadows.card },
}));
