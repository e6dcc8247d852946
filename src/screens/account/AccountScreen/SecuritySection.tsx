import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useSheets } from '../../../hooks/useSheets';
import { SettingsSection } from '../SettingsSection';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SignOutSheet } from './SignOutSheet';

export function SecuritySection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets<'password' | 'signOut'>();
  return (
    <>
      <SettingsSection title={t('security')}>
        <ListRow
          icon={Lock}
          title={t('password.title')}
          onPress={() => openSheet('password')}
        />
        <ListRow
          icon={KeyRound}
          title={t('recovery.title')}
          onPress={() => navigation.navigate('PasswordRecovery')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('signOut.everywhere.action')}
          onPress={() => openSheet('signOut')}
        />
      </SettingsSection>
      <ChangePasswordSheet {...getSheetProps('password')} />
      <SignOutSheet scope="everywhere" {...getSheetProps('signOut')} />
    </>
  );
}
