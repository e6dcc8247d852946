import { useForm, useFormState } from 'react-final-form';
import { useIsOnline } from '../../store/connectionStore';
import { Button, type ButtonProps } from '../Button';
import { ErrorNotice } from '../Notice';

/** Submits the enclosing form, with the form's error above it. Disabled while offline. */
export function SubmitButton(
  props: Pick<ButtonProps, 'label' | 'variant' | 'icon'>,
) {
  const form = useForm();
  const isOnline = useIsOnline();
  const { submitting, submitError } = useFormState({
    subscription: { submitting: true, submitError: true },
  });
  return (
    <>
      <ErrorNotice error={submitError} />
      <Button
        {...props}
        isLoading={submitting}
        isDisabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
}
