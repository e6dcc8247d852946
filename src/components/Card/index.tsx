import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from '../Touchable';

interface CardProps extends PropsWithChildren {
  /** `hero` takes `colors.onHero` text and `accent` takes `colors.onAccent`. */
  variant?: 'surface' | 'hero' | 'accent' | 'accentSoft';
  /** Makes the whole card one button. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'surface',
  action,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return action ? (
    <Touchable label={action.label} onPress={action.onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  surface: { backgroundColor: colors.surface },
  hero: { backgroundColor: colors.hero },
  accent: { backgroundColor: colors.accent },
  accentSoft: { backgroundColor: colors.accentSoft },
}));
