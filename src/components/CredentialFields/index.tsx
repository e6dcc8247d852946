import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { limits } from '../../services/api';
import { createTextValidator, type Validator } from '../../utils/validation';
import { FormTextField } from '../FormTextField';
import type { TextFieldProps } from '../TextField';

type CredentialFieldProps = Pick<
  TextFieldProps,
  'ref' | 'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior' | 'autoFocus'
>;

interface PasswordFieldProps extends CredentialFieldProps {
  name: string;
  label: string;
  /** A password being chosen, which must meet the minimum length. */
  isNew?: boolean;
}

const validateEmail = createTextValidator({ max: limits.emailMaxLength });

/** Unlike other text, a password is not trimmed. */
function createPasswordValidator(minLength: number): Validator {
  return (password = '') => {
    if (password === '') {
      return { code: 'required' };
    }
    if (password.length < minLength) {
      return { code: 'tooShort', limit: minLength };
    }
    return password.length > limits.passwordMaxLength
      ? { code: 'tooLong', limit: limits.passwordMaxLength }
      : undefined;
  };
}

const validateNewPassword = createPasswordValidator(limits.passwordMinLength);
const validateExistingPassword = createPasswordValidator(1);

export function EmailField(props: CredentialFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('email')}
      icon={Mail}
      validate={validateEmail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }: PasswordFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      icon={Lock}
      validate={isNew ? validateNewPassword : validateExistingPassword}
      hint={
        isNew
          ? t('passwordHint', { limit: limits.passwordMinLength })
          : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
}
