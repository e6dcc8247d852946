import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, radius, useTheme } from '../../theme';

interface IllustrationProps {
  icon: LucideIcon;
  badgeIcon: LucideIcon;
}

/** Two tilted slips with an icon on the front one. */
export function Illustration({
  icon: Icon,
  badgeIcon: BadgeIcon,
}: IllustrationProps) {
  const { colors } = useTheme();
  const { isDense } = useLayout();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.canvas, isDense && styles.small]}>
      <View style={[styles.slip, styles.backSlip]} />
      <View style={[styles.slip, styles.frontSlip]}>
        <Icon size={48} strokeWidth={1.6} color={colors.text} />
      </View>
      <View style={styles.badge}>
        <BadgeIcon size={19} color={colors.onAccent} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  canvas: { width: 180, height: 132 },
  // A transform does not affect layout, so the margin releases the freed height.
  small: { transform: [{ scale: 0.7 }], marginVertical: -20 },
  slip: { position: 'absolute', width: 122, height: 102, borderRadius: 22 },
  backSlip: {
    top: 18,
    left: 8,
    backgroundColor: colors.tints.yellow,
    transform: [{ rotate: '-12deg' }],
  },
  frontSlip: {
    top: 16,
    left: 42,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    transform: [{ rotate: '6deg' }],
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
