import { useTranslation } from 'react-i18next';
import { LargeHeader } from '../../../components/LargeHeader';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';

export function SharedLibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasGradient>
      <ScreenScroll>
        <LargeHeader title={t('tabs.shared')} />
      </ScreenScroll>
    </Screen>
  );
}
