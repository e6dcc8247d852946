import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import type { Outcome } from '../../utils/studentSnapshot';

// A check mark always means "correct", so a submitted answer has a different icon.
const ICONS = { correct: Check, wrong: X, submitted: Send, unanswered: Minus };

interface OutcomeIconProps {
  outcome: Outcome;
  size: number;
}

export function OutcomeIcon({ outcome, size }: OutcomeIconProps) {
  const { colors } = useTheme();
  const Icon = ICONS[outcome];
  const { fill, onFill, soft } = {
    correct: colors.correct,
    wrong: colors.wrong,
    submitted: colors.answered,
    unanswered: {
      fill: colors.textSecondary,
      onFill: colors.surface,
      soft: colors.muted,
    },
  }[outcome];
  const innerSize = Math.round(size * 0.4) * 2;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: soft },
      ]}
    >
      <View
        style={[
          styles.circle,
          { width: innerSize, height: innerSize, backgroundColor: fill },
        ]}
      >
        <Icon size={innerSize / 2} strokeWidth={2.6} color={onFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
