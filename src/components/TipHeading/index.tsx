import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

/** Heads an explanation or a suggested next step. */
export function TipHeading({ title }: { title: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <Lightbulb size={19} color={colors.text} />
      <Text variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
