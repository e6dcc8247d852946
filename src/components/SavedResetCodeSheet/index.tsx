import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useServices } from '../../hooks/contexts';
import { useRefreshRoots } from '../../hooks/queries/queryRoots';
import { useCreateSavedResetCode } from '../../hooks/queries/useResetCodes';
import { showErrorToast } from '../../store/toastStore';
import { Button } from '../Button';
import { PasswordConfirmationForm } from '../PasswordConfirmationForm';
import { ResetCodeCard } from '../ResetCodeCard';
import { Sheet, type SheetProps } from '../Sheet';
import { Column } from '../Stack';
import { Text } from '../Text';

function SavedResetCodeSteps({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { email, hasSavedResetCode } = useCurrentUser();
  const { shareSheet } = useServices();
  const createCode = useCreateSavedResetCode();

  if (!createCode.data) {
    return (
      <>
        <Text isSecondary>
          {t(
            hasSavedResetCode
              ? 'savedCode.replaceMessage'
              : 'savedCode.message',
          )}
        </Text>
        <PasswordConfirmationForm
          label={t('savedCode.create')}
          onConfirm={createCode.mutateAsync}
        />
      </>
    );
  }
  const { resetCode } = createCode.data;
  return (
    <>
      <ResetCodeCard resetCode={resetCode} />
      <Text isSecondary>{t('savedCode.keepSafe')}</Text>
      <Column gap="md">
        <Button
          variant="secondary"
          icon={Share}
          label={t('savedCode.saveCopy')}
          onPress={() =>
            shareSheet
              .shareText(t('savedCode.shareText', { email, resetCode }))
              .catch(showErrorToast)
          }
        />
        <Button label={t('common:done')} onPress={onDone} />
      </Column>
    </>
  );
}

/** Creates the reset code that a user keeps, and shows it once. */
export function SavedResetCodeSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation('account');
  const refreshRoots = useRefreshRoots();

  function handleClose() {
    onClose();
    refreshRoots('account');
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t('savedCode.title')}
    >
      <SavedResetCodeSteps onDone={handleClose} />
    </Sheet>
  );
}
