import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function ResetCodeCard({ resetCode }: { resetCode: string }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <Card variant="accent" style={styles.card}>
      <Text variant="label" align="center" color={colors.onAccent}>
        {t('reset.code')}
      </Text>
      <Text
        selectable
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        color={colors.onAccent}
        style={styles.code}
      >
        {resetCode}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  code: { letterSpacing: 1 },
});
