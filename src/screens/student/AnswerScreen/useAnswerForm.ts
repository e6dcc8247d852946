import { useState } from 'react';
import { useServices } from '../../../hooks/contexts';
import { useSubmitResponse } from '../../../hooks/queries/useStudentSnapshot';
import { ApiError, limits, type FieldError } from '../../../services/api';
import { useIsOnline } from '../../../store/connectionStore';
import { isOpen, type StudentQuestion } from '../../../utils/studentSnapshot';
import { createTextValidator } from '../../../utils/validation';

export type AnswerForm = ReturnType<typeof useAnswerForm>;

interface AnswerFormOptions {
  question: StudentQuestion;
  draft: string | undefined;
  onChangeDraft: (draft: string | undefined) => void;
  isDisabled: boolean;
}

/** Checks only the length: the server alone decides what is a number. */
function validateAnswer(
  { type }: StudentQuestion,
  answer: string,
): FieldError | undefined {
  const max =
    type === 'numeric' ? limits.numericAnswerMaxLength : limits.answerMaxLength;
  return createTextValidator({ min: 0, max })(answer);
}

/** The answer being entered for one question, and its submission. */
export function useAnswerForm({
  question,
  draft,
  onChangeDraft,
  isDisabled,
}: AnswerFormOptions) {
  const { questionRun, response } = question;
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const submission = useSubmitResponse(questionRun.sessionId);
  // Identifies the stored answer being changed, so that a newer one ends the change.
  const [changedSubmittedAt, setChangedSubmittedAt] = useState<string>();

  const value = draft ?? response?.answer ?? '';
  const answer = value.trim();
  const lengthError = validateAnswer(question, answer);
  const isCurrentAttempt =
    submission.variables?.questionRunId === questionRun.id &&
    submission.variables.answer === answer;
  const error = isCurrentAttempt ? submission.error : null;
  const refusal = error instanceof ApiError ? error.fields.answer : undefined;
  const canSubmit = isOnline && !isDisabled && answer !== '' && !lengthError;

  function submit() {
    if (!canSubmit || submission.isPending) {
      return;
    }
    haptics.trigger('impact');
    // The draft must equal the stored answer to be recognized in the snapshot.
    // Setting it needlessly would render the screen before the request leaves.
    if (draft !== answer) {
      onChangeDraft(answer);
    }
    submission.mutate(
      { questionRunId: questionRun.id, answer },
      { onError: () => haptics.trigger('error') },
    );
  }

  function startChange() {
    submission.reset();
    setChangedSubmittedAt(response?.submittedAt);
  }

  function cancelChange() {
    setChangedSubmittedAt(undefined);
    onChangeDraft(undefined);
  }

  function setValue(nextValue: string) {
    setChangedSubmittedAt(response?.submittedAt);
    onChangeDraft(nextValue);
  }

  return {
    isEditing:
      isOpen(question) &&
      (!response ||
        draft !== undefined ||
        changedSubmittedAt === response.submittedAt),
    isDisabled,
    isSubmitting: submission.isPending,
    canSubmit,
    value,
    fieldError: lengthError ?? refusal,
    submitError: refusal ? null : error,
    setValue,
    submit,
    startChange,
    cancelChange,
  };
}
