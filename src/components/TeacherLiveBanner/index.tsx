import { useIsFocused, useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveSessions } from '../../hooks/queries/useLiveSessions';
import { useSnapshotSelector } from '../../hooks/queries/useTeacherSnapshot';
import { useTeacherSnapshotEvents } from '../../hooks/queries/useTeacherSnapshotEvents';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { selectParticipation } from '../../utils/liveSession/tiles';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

type LiveSession = Schemas['LiveSession'];

function BannerCard({
  session,
  participation = session.participation,
}: {
  session: LiveSession;
  participation?: LiveSession['participation'];
}) {
  const { t } = useTranslation(['live', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const progress =
    participation && participation.answeredCount !== null
      ? t('answeredOfTotal', participation)
      : t('banner.noOpenQuestion');
  const details = `${session.className} · ${progress}`;
  const Layout = isCompact ? Column : Row;
  return (
    <Card
      variant="hero"
      action={{
        label: t('banner.spokenLabel', { title: session.title, details }),
        onPress: () =>
          navigation.navigate('LiveSession', { sessionId: session.id }),
      }}
    >
      <Layout gap="md">
        <Column isFlexible={!isCompact}>
          <Row style={styles.badge}>
            <Badge tone="accent" icon={Radio} label={t('common:liveNow')} />
          </Row>
          <Text variant="heading" color={colors.onHero} numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="caption" color={colors.onHeroSecondary}>
            {details}
          </Text>
        </Column>
        <View style={styles.action}>
          <Text
            variant="bodyStrong"
            color={colors.onAccent}
            maxFontSizeMultiplier={1.5}
          >
            {t('banner.open')}
          </Text>
        </View>
      </Layout>
    </Card>
  );
}

/** Counts answers as they arrive. The snapshot that it loads also lets the live screen open at once. */
function CountingBannerCard({ session }: { session: LiveSession }) {
  useTeacherSnapshotEvents(session.id);
  const participation = useSnapshotSelector(session.id, selectParticipation);
  return <BannerCard session={session} participation={participation} />;
}

/** One card per live session; nothing when there is none. */
export function TeacherLiveBanner() {
  const { data: sessions = [] } = useLiveSessions();
  const Banner = useIsFocused() ? CountingBannerCard : BannerCard;
  return sessions.map(session => <Banner key={session.id} session={session} />);
}

const useStyles = createStyles(({ colors }) => ({
  badge: { marginBottom: 6 },
  action: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.accent,
  },
}));
