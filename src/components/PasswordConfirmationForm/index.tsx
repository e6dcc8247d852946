import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { submitForm } from '../../utils/validation';
import type { ButtonProps } from '../Button';
import { PasswordField } from '../CredentialFields';
import { SubmitButton } from '../SubmitButton';

type Values = Schemas['PasswordConfirmation'];

interface PasswordConfirmationFormProps extends Pick<
  ButtonProps,
  'label' | 'variant'
> {
  onConfirm: (values: Values) => Promise<unknown>;
}

/** Asks for the password before an action that someone at an unattended device must not take. */
export function PasswordConfirmationForm({
  onConfirm,
  ...buttonProps
}: PasswordConfirmationFormProps) {
  const { t } = useTranslation('auth');
  return (
    <Form<Values> onSubmit={values => submitForm(onConfirm(values))}>
      {({ form }) => (
        <>
          <PasswordField
            name="password"
            label={t('password')}
            onSubmitEditing={form.submit}
          />
          <SubmitButton {...buttonProps} />
        </>
      )}
    </Form>
  );
}
