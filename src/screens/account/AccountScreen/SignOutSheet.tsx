import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import {
  useSignOut,
  useSignOutEverywhere,
} from '../../../hooks/queries/useAuth';
import { useHasDrafts } from './useHasDrafts';

interface SignOutSheetProps {
  scope: 'device' | 'everywhere';
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ scope, isVisible, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const mutation = scope === 'device' ? signOut : signOutEverywhere;
  const hasDrafts = useHasDrafts(isVisible);
  return (
    <ConfirmSheet
      isVisible={isVisible && hasDrafts !== undefined}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
      icon={LogOut}
      title={t(`signOut.${scope}.title`)}
      message={t(`signOut.${scope}.message`)}
      confirmLabel={t(`signOut.${scope}.action`)}
      isDestructive={hasDrafts}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
    >
      {hasDrafts && <Notice message={t('signOut.draftWarning')} />}
    </ConfirmSheet>
  );
}
