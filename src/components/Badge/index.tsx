import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Colors, type Tone } from '../../theme';
import { Text } from '../Text';

export type BadgeTone = Tone | 'neutral' | 'accent' | 'accentSoft';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
}

function getBadgeColors(colors: Colors, tone: BadgeTone) {
  switch (tone) {
    case 'neutral':
      return { soft: colors.muted, text: colors.text };
    case 'accent':
      return { soft: colors.accent, text: colors.onAccent };
    case 'accentSoft':
      return { soft: colors.accentSoft, text: colors.text };
    default:
      return colors[tone];
  }
}

/** A static pill. Put it in a Row, or it stretches to its parent's width. */
export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { soft, text } = getBadgeColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: soft }]}>
      {Icon && <Icon size={14} color={text} />}
      <Text
        variant="label"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { fontSize: 12, flexShrink: 1 },
});
