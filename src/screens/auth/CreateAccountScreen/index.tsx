import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  EmailField,
  PasswordField,
} from '../../../components/CredentialFields';
import { DisplayNameField } from '../../../components/CredentialFields/DisplayNameField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useRegister } from '../../../hooks/queries/useAuth';
import type { ScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api';
import { submitForm } from '../../../utils/validation';
import { AuthFormLayout } from '../AuthFormLayout';
import { RoleField } from './RoleField';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation('auth');
  const register = useRegister();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  return (
    <Form<Schemas['RegisterRequest']>
      initialValues={route.params}
      onSubmit={values => submitForm(register.mutateAsync(values))}
    >
      {({ form, values }) => (
        <AuthFormLayout title={t('createAccount')}>
          <RoleField />
          <DisplayNameField
            userRole={values.role}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailInput.current?.focus()}
          />
          <EmailField
            ref={emailInput}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <PasswordField
            ref={passwordInput}
            isNew
            name="password"
            label={t('password')}
            onSubmitEditing={form.submit}
          />
          <SubmitButton label={t('createAccount')} />
        </AuthFormLayout>
      )}
    </Form>
  );
}
