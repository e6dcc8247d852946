import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/contexts';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import type { AnswerOption } from '../../utils/answers';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChoiceListProps {
  options: AnswerOption[];
  value: string;
  onChange: (value: string) => void;
  isDisabled: boolean;
}

export function ChoiceList({
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceListProps) {
  const { t } = useTranslation('answer');
  const { haptics } = useServices();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const styles = useStyles();
  return (
    <Column
      gap={isShort ? 'sm' : 'md'}
      role="radiogroup"
      aria-label={t('input.label')}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        // The choices of a question asked aloud are bare letters.
        const isLetterOnly = option.label === option.letter;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={
              isLetterOnly ? option.label : `${option.letter}, ${option.label}`
            }
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              haptics.trigger('selection');
              onChange(option.value);
            }}
            style={[
              styles.choice,
              isShort && styles.shortChoice,
              isLetterOnly && styles.centered,
              isSelected && styles.selected,
              isDisabled && styles.disabled,
            ]}
          >
            <View style={[styles.letter, isSelected && styles.selectedLetter]}>
              <Text
                variant={isLetterOnly ? 'heading' : 'bodyStrong'}
                color={isSelected ? colors.onPrimary : colors.text}
                maxFontSizeMultiplier={1.3}
              >
                {option.letter}
              </Text>
            </View>
            {!isLetterOnly && (
              <Text variant="bodyLarge" style={styles.label}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  choice: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shortChoice: { minHeight: sizes.control, paddingVertical: 6 },
  centered: { justifyContent: 'center' },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
    backgroundColor: colors.accentSoft,
  },
  disabled: { opacity: 0.55 },
  letter: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  selectedLetter: { backgroundColor: colors.primary },
  label: { flex: 1 },
}));
