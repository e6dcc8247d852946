import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toQuestionRequest } from '../../../utils/editor/requests';
import type {
  AssessmentValues,
  QuestionValues,
} from '../../../utils/editor/values';
import { AnswerInput } from '../../../components/AnswerInput';
import { AnswerKey } from '../../../components/AssessmentPreview/AnswerKey';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NumericKeypad } from '../../../components/NumericKeypad';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

function PreviewedQuestion({
  values,
  isPoll,
}: {
  values: QuestionValues;
  isPoll: boolean;
}) {
  const { t } = useTranslation('editor');
  const [answer, setAnswer] = useState('');
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const question = toQuestionRequest(values);
  // An incomplete question can repeat a choice.
  const choices = [...new Set(question.choices)];
  return (
    <>
      <Text variant="title">{question.prompt || t('noPrompt')}</Text>
      <AnswerInput
        question={{ type: question.type, choices }}
        value={answer}
        onChange={setAnswer}
      />
      {question.type === 'numeric' && (
        <NumericKeypad value={answer} onChange={setAnswer} />
      )}
      {isKeyVisible ? (
        <AnswerKey question={question} isPoll={isPoll} />
      ) : (
        <Button
          size="small"
          variant="plain"
          label={t('preview.showAnswer')}
          onPress={() => setIsKeyVisible(true)}
        />
      )}
    </>
  );
}

interface StudentPreviewSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose'
> {
  values: AssessmentValues;
}

/** The questions one at a time, with the controls that students answer with. Nothing is stored. */
export function StudentPreviewSheet({
  isVisible,
  onClose,
  values: { format, questions },
}: StudentPreviewSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const isLast = index >= questions.length - 1;

  function handleClose() {
    onClose();
    setIndex(0);
  }

  const footer = (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label={t('preview.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        isFlexible
        label={t(isLast ? 'common:done' : 'preview.next')}
        trailingIcon={isLast ? undefined : ChevronRight}
        onPress={isLast ? handleClose : () => setIndex(index + 1)}
      />
    </Row>
  );
  return (
    <Sheet
      isTitleHidden
      isVisible={isVisible}
      onClose={handleClose}
      title={t('preview.title')}
      footer={footer}
    >
      <Column gap="md">
        <Text variant="label" isSecondary>
          {t('preview.position', {
            number: index + 1,
            count: questions.length,
          })}
        </Text>
        {question && (
          <PreviewedQuestion
            key={question.id}
            values={question}
            isPoll={format === 'poll'}
          />
        )}
      </Column>
    </Sheet>
  );
}
