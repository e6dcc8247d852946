import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/contexts';

const TOPICS = [
  { key: 'stored', icon: Database, tint: 'yellow' },
  { key: 'visibility', icon: Eye, tint: 'blue' },
  { key: 'device', icon: Smartphone, tint: 'purple' },
  { key: 'tracking', icon: ShieldCheck, tint: 'green' },
  { key: 'control', icon: SlidersHorizontal, tint: 'orange' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const { role } = useCurrentUser();
  return (
    <Screen>
      <NavigationHeader title={t('privacy.header')} isOfflineNoticeHidden />
      <ScreenScroll>
        {TOPICS.map(({ key, icon, tint }) => (
          <Card key={key}>
            <Row gap="md">
              <IconTile icon={icon} tint={tint} size={40} />
              <Column isFlexible>
                <Text variant="heading" role="heading">
                  {t(`privacy.${key}.title`)}
                </Text>
              </Column>
            </Row>
            <Text isSecondary>{t(`privacy.${key}.${role}`)}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
