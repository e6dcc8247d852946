import { useTranslation } from 'react-i18next';
import { Column } from '../Stack';
import { Text } from '../Text';
import { TipHeading } from '../TipHeading';

export function Explanation({ text }: { text: string }) {
  const { t } = useTranslation('answer');

  return (
    <Column gap="xs">
      <TipHeading title={t('result.explanation')} />
      <Text isSecondary>{text}</Text>
    </Column>
  );
}
