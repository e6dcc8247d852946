import { useField } from 'react-final-form';
import { getFieldErrorText } from '../../i18n/errorText';
import type { FieldError } from '../../services/api';
import type { Validator } from '../../utils/validation';
import { TextField, type TextFieldProps } from '../TextField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'error'
> {
  name: string;
  validate?: Validator;
}

/** A TextField bound to the enclosing react-final-form `Form`. */
export function FormTextField({
  name,
  validate,
  ...props
}: FormTextFieldProps) {
  const { input, meta } = useField<string>(name, { validate });
  // An empty field is not flagged on blur: the layout would shift under the tap that left it.
  const isValidationVisible =
    meta.submitFailed ||
    (meta.touched && input.value !== '') ||
    meta.error?.code === 'tooLong';
  const validationError = isValidationVisible ? meta.error : undefined;
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  const error: FieldError | undefined = validationError ?? submitError;
  return (
    <TextField
      {...props}
      value={input.value}
      onChangeText={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
      error={error && getFieldErrorText(error)}
    />
  );
}
