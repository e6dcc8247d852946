import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { radius, sizes, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface StudentLiveBannerProps {
  session: Schemas['LiveSession'];
  onPress: () => void;
}

/** The whole card is the button. */
export function StudentLiveBanner({
  session,
  onPress,
}: StudentLiveBannerProps) {
  const { t } = useTranslation(['studentHome', 'common']);
  const { colors } = useTheme();
  const { title, className, format, questionCount } = session;
  const label = t('banner.spokenLabel', { title, className });
  return (
    <Card variant="hero" action={{ label, onPress }}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Badge tone="accent" icon={Radio} label={t('common:liveNow')} />
        <Text
          variant="caption"
          color={colors.onHeroSecondary}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {className}
        </Text>
      </Row>
      <Column>
        <Text variant="title" color={colors.onHero} numberOfLines={2}>
          {title}
        </Text>
        {format && (
          <Text variant="caption" color={colors.onHeroSecondary}>
            {t(`common:formats.${format}`)} ·{' '}
            {t('common:questionCount', { count: questionCount })}
          </Text>
        )}
      </Column>
      <View style={[styles.action, { backgroundColor: colors.accent }]}>
        <Text
          variant="heading"
          color={colors.onAccent}
          maxFontSizeMultiplier={1.4}
        >
          {t('banner.action')}
        </Text>
        <ArrowRight size={20} color={colors.onAccent} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  action: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radius.button,
  },
});
