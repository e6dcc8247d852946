import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { OfflineNotice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface LargeHeaderProps {
  title: string;
  /** A line above the title, such as a greeting. */
  overline?: string;
  /** Usually one small Button. */
  action?: ReactNode;
}

/** The header of a tab screen. It goes first in the body and scrolls with it. */
export function LargeHeader({ title, overline, action }: LargeHeaderProps) {
  const { isCompact } = useLayout();
  return (
    <Column gap="md" style={styles.header}>
      <Row
        gap="sm"
        justify="space-between"
        isWrapping={isCompact}
        style={styles.row}
      >
        <View style={styles.titles}>
          {overline ? (
            <Text variant="caption" numberOfLines={isCompact ? 2 : 1}>
              {overline}
            </Text>
          ) : null}
          <Text variant="display" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {action}
      </Row>
      <OfflineNotice />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  row: { minHeight: 54 },
  titles: { flexShrink: 1 },
});
