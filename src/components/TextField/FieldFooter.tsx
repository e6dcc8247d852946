import { StyleSheet } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { spacing, useTheme } from '../../theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface FieldFooterProps {
  error?: string;
  hint?: string;
  characterCount?: number;
  characterLimit?: number;
}

export function FieldFooter({
  error,
  hint,
  characterCount = 0,
  characterLimit,
}: FieldFooterProps) {
  const { colors } = useTheme();
  useErrorAnnouncement(error);

  if (!error && !hint && characterLimit === undefined) {
    return null;
  }
  return (
    <Row gap="md" align="flex-start" style={styles.footer}>
      <Column isFlexible>
        {error ? (
          <Text
            variant="label"
            role="alert"
            aria-live="polite"
            color={colors.wrong.text}
          >
            {error}
          </Text>
        ) : (
          <Text variant="caption" isSecondary>
            {hint}
          </Text>
        )}
      </Column>
      {characterLimit !== undefined && (
        <Text
          variant="caption"
          color={
            characterCount > characterLimit
              ? colors.wrong.text
              : colors.textSecondary
          }
        >
          {characterCount} / {characterLimit}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: -spacing.xs / 2 } });
