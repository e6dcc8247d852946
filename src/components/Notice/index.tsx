import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { getErrorText } from '../../i18n/errorText';
import { useIsOnline } from '../../store/connectionStore';
import { radius, sizes, spacing, useTheme, type Tone } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone | 'hero';
}

export function Notice({
  message,
  icon: Icon = CircleAlert,
  tone = 'warning',
}: NoticeProps) {
  const { colors } = useTheme();
  const { soft, text } =
    tone === 'hero' ? { soft: colors.hero, text: colors.onHero } : colors[tone];
  useErrorAnnouncement(tone === 'wrong' ? message : undefined);

  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: soft }]}
    >
      <Icon size={19} color={text} />
      <Text
        variant="label"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
}

/** Renders nothing without an error, so it takes a mutation's `error` or a form's `submitError`. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="wrong" message={getErrorText(error)} /> : null;
}

/** Renders nothing while online. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice tone="hero" icon={WifiOff} message={t('offline.title')} />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  message: { flex: 1, fontSize: 14 },
});
