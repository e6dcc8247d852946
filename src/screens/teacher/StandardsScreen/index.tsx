import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { StandardBrowser } from '../../../components/StandardBrowser';
import { useLayout } from '../../../hooks/useLayout';

export function StandardsScreen() {
  const { t } = useTranslation('standards');
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      <Column
        isFlexible
        style={{ paddingHorizontal: gutter, paddingBottom: insets.bottom }}
      >
        <StandardBrowser />
      </Column>
    </Screen>
  );
}
