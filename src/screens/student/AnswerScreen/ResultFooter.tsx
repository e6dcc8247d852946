import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StatusLine } from './StatusLine';

interface ResultFooterProps {
  remainingCount: number;
  onChangeAnswer: (() => void) | undefined;
  onNextQuestion: (() => void) | undefined;
}

/** The footer of a question that is submitted or closed. */
export function ResultFooter({
  remainingCount,
  onChangeAnswer,
  onNextQuestion,
}: ResultFooterProps) {
  const { t } = useTranslation('answer');
  return (
    <>
      {onChangeAnswer && (
        <Button
          label={t('changeAnswer')}
          variant="secondary"
          icon={Pencil}
          onPress={onChangeAnswer}
        />
      )}
      {onNextQuestion && (
        <Button
          label={t('nextQuestion')}
          trailingIcon={ArrowRight}
          onPress={onNextQuestion}
        />
      )}
      <StatusLine remainingCount={remainingCount} />
    </>
  );
}
