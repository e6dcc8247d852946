import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../store/connectionStore';
import { createStyles, radius, sizes } from '../../../theme';

const DOT_OPACITIES = [1, 0.6, 0.3];

export function ReconnectNotice() {
  const { t } = useTranslation('answer');
  return <Notice icon={WifiOff} message={t('reconnect')} />;
}

/** The footer's last line whenever it has no Submit button, so that a second tap on Submit hits nothing. */
export function StatusLine({
  remainingCount = 0,
}: {
  remainingCount?: number;
}) {
  const { t } = useTranslation('answer');
  const styles = useStyles();
  if (!useIsOnline()) {
    return <ReconnectNotice />;
  }
  return (
    <Row gap="md" justify="center" aria-live="polite" style={styles.line}>
      {remainingCount === 0 && (
        <Row gap="xs">
          {DOT_OPACITIES.map(opacity => (
            <View key={opacity} style={[styles.dot, { opacity }]} />
          ))}
        </Row>
      )}
      <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
        {remainingCount === 0
          ? t('waiting.title')
          : t('overview.remaining', { count: remainingCount })}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { minHeight: sizes.control },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  text: { flexShrink: 1 },
}));
