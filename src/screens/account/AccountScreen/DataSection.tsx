import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { PasswordConfirmationForm } from '../../../components/PasswordConfirmationForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/contexts';
import {
  useDeleteAccount,
  useExportAccount,
} from '../../../hooks/queries/useAccount';
import { showErrorToast } from '../../../store/toastStore';
import { useTheme } from '../../../theme';
import { SettingsSection } from '../SettingsSection';

export function DataSection() {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const exportAccount = useExportAccount();
  const deleteAccount = useDeleteAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <SettingsSection title={t('data.title')}>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Download}
          title={t('data.download')}
          disabled={exportAccount.isPending}
          trailing={
            exportAccount.isPending ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : undefined
          }
          onPress={() =>
            exportAccount.mutate(undefined, { onError: showErrorToast })
          }
        />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
      </SettingsSection>
      <Sheet
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        title={t('deletion.title')}
      >
        <Text isSecondary>{t(`deletion.${role}`)}</Text>
        <PasswordConfirmationForm
          variant="danger"
          label={t('deletion.confirm')}
          onConfirm={deleteAccount.mutateAsync}
        />
        <Button
          variant="secondary"
          label={t('common:cancel')}
          isDisabled={deleteAccount.isPending}
          onPress={() => setIsDeleting(false)}
        />
      </Sheet>
    </>
  );
}
