import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SignOutSheet } from './SignOutSheet';

/** In the header, not at the end of the list: on a shared device every period ends with it. */
export function SignOutButton() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        size="small"
        icon={LogOut}
        label={t('signOut.device.action')}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet
        scope="device"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
