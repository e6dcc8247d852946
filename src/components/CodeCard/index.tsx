import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/contexts';
import { showErrorToast } from '../../store/toastStore';
import { lightTheme, spacing, ThemeContext } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { CodeText } from '../CodeText';
import { Row } from '../Stack';
import { Text } from '../Text';

const MAX_CARD_FONT_SIZE = 44;

interface CodeCardProps extends PropsWithChildren {
  label: string;
  code: string;
  /** The invitation that the Share button sends. */
  shareMessage: string;
}

/** The children are further small buttons. */
export function CodeCard({
  label,
  code,
  shareMessage,
  children,
}: CodeCardProps) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  return (
    // The card is yellow in both schemes, so its content keeps the light colours.
    <ThemeContext value={lightTheme}>
      <Card variant="accent" style={styles.card}>
        <Text variant="label" align="center">
          {label}
        </Text>
        <CodeText code={code} maxFontSize={MAX_CARD_FONT_SIZE} />
        <Row gap="sm" justify="center" isWrapping style={styles.actions}>
          {children}
          <Button
            size="small"
            variant="surface"
            icon={Share}
            label={t('share')}
            onPress={() =>
              shareSheet.shareText(shareMessage).catch(showErrorToast)
            }
          />
        </Row>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 20 },
  actions: { marginTop: spacing.sm },
});
