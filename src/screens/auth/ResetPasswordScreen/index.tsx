import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  EmailField,
  PasswordField,
} from '../../../components/CredentialFields';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { useResetPassword } from '../../../hooks/queries/useAuth';
import type { ScreenProps } from '../../../navigation/routes';
import { limits, type Schemas } from '../../../services/api';
import { createTextValidator, submitForm } from '../../../utils/validation';
import { AuthFormLayout } from '../AuthFormLayout';

const validateResetCode = createTextValidator({
  max: limits.resetCodeMaxLength,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const resetPassword = useResetPassword();
  const codeInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  return (
    <Form<Schemas['ResetPasswordRequest']>
      initialValues={route.params}
      onSubmit={values => submitForm(resetPassword.mutateAsync(values))}
    >
      {({ form }) => (
        <AuthFormLayout title={t('reset.title')}>
          <Text>{t('reset.message')}</Text>
          <EmailField onSubmitEditing={() => codeInput.current?.focus()} />
          <FormTextField
            ref={codeInput}
            name="resetCode"
            label={t('reset.code')}
            hint={t('reset.codeHint')}
            icon={KeyRound}
            validate={validateResetCode}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <PasswordField
            ref={passwordInput}
            isNew
            name="newPassword"
            label={t('newPassword')}
            onSubmitEditing={form.submit}
          />
          <SubmitButton label={t('reset.submit')} />
        </AuthFormLayout>
      )}
    </Form>
  );
}
