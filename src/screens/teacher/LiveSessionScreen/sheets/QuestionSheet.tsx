import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/Sheet';
import { Column, Row } from '../../../../components/Stack';
import { TagBadges } from '../../../../components/TagBadges';
import { Text } from '../../../../components/Text';
import { formatLetteredAnswer } from '../../../../utils/liveSession/responseGroups';
import type { SessionQuestion } from '../../../../utils/liveSession/types';

interface QuestionSheetProps {
  question: SessionQuestion;
  isVisible: boolean;
  onClose: () => void;
}

/** The whole question, which the summary card may truncate. */
export function QuestionSheet({ question, ...sheetProps }: QuestionSheetProps) {
  const { t } = useTranslation(['live', 'common']);
  const formatAnswers = (answers: string[]) =>
    answers.map(answer => formatLetteredAnswer(question, answer)).join('\n');
  const sections = [
    { title: t('question.choices'), text: formatAnswers(question.choices) },
    {
      title: t('regrade.correctAnswer'),
      text: formatAnswers(question.correctAnswers),
    },
    { title: t('question.explanation'), text: question.explanation },
  ];
  return (
    <Sheet
      {...sheetProps}
      title={t('common:questionNumber', { number: question.position + 1 })}
    >
      <Text variant="heading">
        {question.prompt || t('common:quickQuestion')}
      </Text>
      {sections
        .filter(section => section.text)
        .map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Text variant="label" isSecondary>
              {title}
            </Text>
            <Text>{text}</Text>
          </Column>
        ))}
      <Row gap="xs" isWrapping>
        <TagBadges tags={question.standards} />
      </Row>
    </Sheet>
  );
}
