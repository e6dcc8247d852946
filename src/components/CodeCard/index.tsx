import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../hooks/contexts';
import { showErrorToast } from '../../store/toastStore';
import { fonts, lightTheme, spacing, ThemeContext } from '../../theme';
import { spellCode } from '../../utils/classes';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Text } from '../Text';

const MAX_CARD_FONT_SIZE = 44;
const LETTER_SPACING_EM = 0.14;
/** W, the widest character, plus the letter spacing. */
const MAX_CHARACTER_WIDTH_EM = 1.23;

interface CodeTextProps {
  code: string;
  maxFontSize: number;
  /** Two lines allow larger characters on a narrow screen. */
  isTwoLines?: boolean;
}

/** A join or invite code, as large as the window allows. */
export function CodeText({
  code,
  maxFontSize,
  isTwoLines = false,
}: CodeTextProps) {
  const lineLength = isTwoLines ? code.length / 2 : code.length;
  const availableWidth = useWindowDimensions().width - spacing.xxl * 2;
  const fontSize = Math.min(
    maxFontSize,
    availableWidth / (lineLength * MAX_CHARACTER_WIDTH_EM),
  );
  return (
    <Text
      selectable
      role="heading"
      aria-label={spellCode(code)}
      align="center"
      allowFontScaling={false}
      style={{
        fontFamily: fonts.extraBold,
        fontSize,
        lineHeight: fontSize * 1.15,
        letterSpacing: fontSize * LETTER_SPACING_EM,
      }}
    >
      {isTwoLines
        ? `${code.slice(0, lineLength)}\n${code.slice(lineLength)}`
        : code}
    </Text>
  );
}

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
