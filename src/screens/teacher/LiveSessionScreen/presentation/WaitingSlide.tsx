import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { CodeText } from '../../../../components/CodeText';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { lightTheme, spacing, ThemeContext, useTheme } from '../../../../theme';
import type { SessionOutline } from '../../../../utils/liveSession/types';
import { usePresenceText } from '../usePresenceText';

/** Stands in for a question that is not launched, which students must not see yet. */
export function WaitingSlide({ outline }: { outline: SessionOutline }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const presenceText = usePresenceText(outline);
  if (outline.session.state !== 'live') {
    return null;
  }
  return (
    <Column gap="xl" align="center" justify="center" style={styles.slide}>
      <Text variant="display" role="heading" align="center">
        {t('presentation.getReady')}
      </Text>
      <Card variant="accent" style={styles.card}>
        <Text variant="bodyStrong" color={colors.onAccent}>
          {t('presentation.classCode')}
        </Text>
        <ThemeContext value={lightTheme}>
          <CodeText code={outline.joinCode} maxFontSize={72} />
        </ThemeContext>
      </Card>
      <Text variant="title" isSecondary align="center">
        {presenceText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1 },
  card: { alignItems: 'center', gap: spacing.xs },
});
