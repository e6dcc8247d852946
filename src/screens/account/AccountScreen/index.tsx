import { useTranslation } from 'react-i18next';
import { LargeHeader } from '../../../components/LargeHeader';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSection } from './ProfileSection';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasGradient>
      <ScreenScroll gap="lg">
        <LargeHeader title={t('tabs.account')} action={<SignOutButton />} />
        <ProfileSection />
        <PreferencesSection />
        <SecuritySection />
        <DataSection />
      </ScreenScroll>
    </Screen>
  );
}
