import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Stack';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces the footer of a sheet that is about to close with unsaved text. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon={PencilOff} message={t('discard.title')} />
      <Row gap="md" align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label={t('discard.cancel')}
          onPress={onCancel}
        />
        <Button
          isFlexible
          variant="danger"
          label={t('discard.confirm')}
          onPress={onDiscard}
        />
      </Row>
    </>
  );
}
