import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PillButtonProps {
  icon: LucideIcon;
  label: string;
  /** Spoken after the label, which several rows share. */
  subject: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Smaller than a Button to the eye, with the same touch target. */
export function PillButton({
  icon: Icon,
  label,
  subject,
  isLoading,
  onPress,
}: PillButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={`${label}, ${subject}`}
      disabled={isLoading}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={colors.text} />
        ) : (
          <Icon size={15} color={colors.text} />
        )}
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
}));
