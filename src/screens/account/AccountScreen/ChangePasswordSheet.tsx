import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PasswordField } from '../../../components/CredentialFields';
import { FormSheet } from '../../../components/FormSheet';
import { type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useChangePassword } from '../../../hooks/queries/useAccount';
import type { Schemas } from '../../../services/api';
import { showToast } from '../../../store/toastStore';
import { submitForm } from '../../../utils/validation';

type Values = Schemas['ChangePasswordRequest'];

export function ChangePasswordSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const changePassword = useChangePassword();
  const newPasswordInput = useRef<TextInput>(null);

  async function savePassword(values: Values) {
    await changePassword.mutateAsync(values);
    onClose();
    showToast({ message: t('password.changed') });
  }

  return (
    <FormSheet<Values>
      isVisible={isVisible}
      onClose={onClose}
      title={t('password.title')}
      submitLabel={t('common:save')}
      onSubmit={values => submitForm(savePassword(values))}
    >
      {({ form }) => (
        <>
          <Text isSecondary>{t('password.message')}</Text>
          <PasswordField
            name="currentPassword"
            label={t('password.current')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordInput.current?.focus()}
          />
          <PasswordField
            ref={newPasswordInput}
            isNew
            name="newPassword"
            label={t('auth:newPassword')}
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </FormSheet>
  );
}
