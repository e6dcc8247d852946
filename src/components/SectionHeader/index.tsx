import { StyleSheet } from 'react-native';
import { Row } from '../Stack';
import { Text } from '../Text';

export function SectionHeader({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}) {
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" isSecondary>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
