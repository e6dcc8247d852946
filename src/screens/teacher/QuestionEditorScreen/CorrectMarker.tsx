import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStyles, radius, useTheme } from '../../../theme';

/** A choice's letter, which becomes a check mark on the correct one. */
export function CorrectMarker({
  letter,
  isCorrect,
}: {
  letter: string;
  isCorrect: boolean;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.marker, isCorrect && styles.correct]}>
      {isCorrect ? (
        <Check size={20} strokeWidth={3} color={colors.correct.onFill} />
      ) : (
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
          {letter}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  correct: {
    borderColor: colors.correct.fill,
    backgroundColor: colors.correct.fill,
  },
}));
