import { useField } from 'react-final-form';
import type { FieldError } from '../../../services/api';
import type { QuestionValues } from '../../../utils/editor/values';

/** A field that is not a text input. Its error appears once the teacher has tried to finish. */
export function useQuestionField<Name extends keyof QuestionValues>(
  name: Name,
) {
  const { input, meta } = useField<QuestionValues[Name]>(name);
  const error: FieldError | undefined = meta.submitFailed
    ? meta.error
    : undefined;
  const onChange: (value: QuestionValues[Name]) => void = input.onChange;
  return { value: input.value, onChange, error };
}
