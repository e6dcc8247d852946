import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { QueryState } from '../../../components/QueryState';
import { SavedResetCodeSheet } from '../../../components/SavedResetCodeSheet';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useCurrentUser } from '../../../hooks/contexts';
import {
  usePasswordResets,
  useRefreshPasswordRecovery,
} from '../../../hooks/queries/useResetCodes';
import { SettingsSection } from '../SettingsSection';
import { PasswordResetHistory } from './PasswordResetHistory';
import { ResetPermissions } from './ResetPermissions';

export function PasswordRecoveryScreen() {
  const { t } = useTranslation('account');
  const { role, hasSavedResetCode } = useCurrentUser();
  const resets = usePasswordResets();
  const refreshPasswordRecovery = useRefreshPasswordRecovery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen>
      <NavigationHeader title={t('recovery.title')} />
      <ScreenScroll gap="xl" onRefresh={refreshPasswordRecovery}>
        <QueryState query={resets}>
          {items => (
            <>
              <SettingsSection
                title={t('recovery.savedCode')}
                note={t('recovery.savedCodeNote')}
              >
                <ListRow
                  icon={KeyRound}
                  title={t(
                    hasSavedResetCode
                      ? 'recovery.replaceCode'
                      : 'savedCode.title',
                  )}
                  subtitle={t(
                    hasSavedResetCode
                      ? 'recovery.hasCode'
                      : 'recovery.hasNoCode',
                  )}
                  onPress={() => setIsSheetVisible(true)}
                />
              </SettingsSection>
              {role === 'student' && <ResetPermissions />}
              <PasswordResetHistory resets={items} />
            </>
          )}
        </QueryState>
      </ScreenScroll>
      <SavedResetCodeSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
