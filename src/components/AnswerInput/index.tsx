import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { limits } from '../../services/api';
import { fonts, sizes } from '../../theme';
import {
  getAnswerOptions,
  isTypedAnswer,
  type AnswerFormat,
} from '../../utils/answers';
import { TextField } from '../TextField';
import { ChoiceList } from './ChoiceList';

/** The character count appears once an answer is this long. */
const COUNTED_LENGTH = limits.answerMaxLength * 0.8;

interface AnswerInputProps {
  question: AnswerFormat;
  /** Empty before the first choice or keystroke. */
  value: string;
  onChange: (value: string) => void;
  /** Called for the return key. */
  onSubmit?: () => void;
  label?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** A numeric question opens no system keyboard: render a NumericKeypad with it. */
export function AnswerInput({
  question,
  value,
  onChange,
  onSubmit,
  label,
  hint,
  error,
  isDisabled = false,
}: AnswerInputProps) {
  const { t } = useTranslation('answer');
  const { isDense } = useLayout();

  if (!isTypedAnswer(question)) {
    return (
      <ChoiceList
        options={getAnswerOptions(question)}
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    );
  }

  const fieldProps = {
    label: label ?? t('input.label'),
    isLabelHidden: true,
    value,
    hint,
    error,
    editable: !isDisabled,
    onChangeText: onChange,
    onSubmitEditing: onSubmit,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
  } as const;

  if (question.type === 'numeric') {
    return (
      <TextField
        {...fieldProps}
        // autoFocus applies only on mount, and hardware keys need the focus.
        key={String(isDisabled)}
        autoFocus={!isDisabled}
        placeholder={fieldProps.label}
        showSoftInputOnFocus={false}
        // The keypad edits the end of the text, so the caret stays there.
        selection={{ start: value.length, end: value.length }}
        submitBehavior="submit"
        maxFontSizeMultiplier={1.3}
        style={[
          styles.number,
          isDense && styles.denseNumber,
          value.length > 14 && styles.longNumber,
          value === '' && styles.placeholder,
        ]}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      multiline
      placeholder={t('input.textPlaceholder')}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      characterLimit={
        value.length >= COUNTED_LENGTH ? limits.answerMaxLength : undefined
      }
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    minHeight: 64,
    fontFamily: fonts.bold,
    fontSize: 30,
    textAlign: 'center',
  },
  denseNumber: {
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    fontSize: 24,
  },
  longNumber: { fontSize: 17 },
  placeholder: { fontFamily: fonts.medium, fontSize: 17 },
  text: { maxHeight: 132, fontSize: 17 },
});
