import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SettingsSection } from '../SettingsSection';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SignOutSheet } from './SignOutSheet';

export function SecuritySection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsSection title={t('security')}>
        <ListRow
          icon={Lock}
          title={t('password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon={KeyRound}
          title={t('recovery.title')}
          onPress={() => navigation.navigate('PasswordRecovery')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('signOut.everywhere.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </SettingsSection>
      <ChangePasswordSheet
        isVisible={openSheet === 'password'}
        onClose={closeSheet}
      />
      <SignOutSheet
        scope="everywhere"
        isVisible={openSheet === 'signOut'}
        onClose={closeSheet}
      />
    </>
  );
}
