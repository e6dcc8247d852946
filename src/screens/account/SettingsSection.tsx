import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface SettingsSectionProps extends PropsWithChildren {
  title: string;
  note?: string;
}

export function SettingsSection({
  title,
  note,
  children,
}: SettingsSectionProps) {
  return (
    <Column gap="sm">
      <Text variant="label" role="heading" isSecondary style={styles.inset}>
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
      {note ? (
        <Text variant="caption" isSecondary style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.xs } });
