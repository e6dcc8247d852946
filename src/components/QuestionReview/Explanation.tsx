import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function Explanation({ text }: { text: string }) {
  const { t } = useTranslation('answer');
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Lightbulb size={18} color={colors.text} />
        <Text variant="bodyStrong">{t('result.explanation')}</Text>
      </Row>
      <Text isSecondary>{text}</Text>
    </Column>
  );
}
