import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerInput } from '../../../components/AnswerInput';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useLayout } from '../../../hooks/useLayout';
import { getFieldErrorText } from '../../../i18n/errorText';
import { spacing } from '../../../theme';
import type { StudentQuestion } from '../../../utils/studentSnapshot';
import { PromptScroll } from './PromptScroll';
import type { AnswerForm } from './useAnswerForm';

interface QuestionBodyProps extends PropsWithChildren {
  question: StudentQuestion;
  form: AnswerForm;
  hasInput: boolean;
  onReadMore: () => void;
}

/** The children, followed by the input. */
export function QuestionBody({
  question,
  form,
  hasInput,
  onReadMore,
  children,
}: QuestionBodyProps) {
  const { t } = useTranslation('answer');
  const { gutter, isDense } = useLayout();
  const input = (
    <AnswerInput
      question={question}
      value={form.value}
      hint={question.requiresExactForm ? t('exactFormHint') : undefined}
      error={form.fieldError && getFieldErrorText(form.fieldError)}
      isDisabled={form.isDisabled}
      onChange={form.setValue}
      onSubmit={form.submit}
    />
  );
  if (!hasInput || question.type !== 'numeric') {
    return (
      // The key scrolls back to the top when the result replaces the input.
      <ScreenScroll key={String(form.isEditing)} gap="lg">
        {children}
        {hasInput && input}
      </ScreenScroll>
    );
  }
  // The keypad's field stays in view, however long the prompt is.
  return (
    <>
      <PromptScroll onReadMore={onReadMore}>{children}</PromptScroll>
      <View
        style={{
          paddingHorizontal: gutter,
          paddingVertical: isDense ? spacing.sm : spacing.md,
        }}
      >
        {input}
      </View>
    </>
  );
}
