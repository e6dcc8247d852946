import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TileStateIcon } from '../../../components/TileStateIcon';
import type { Schemas } from '../../../services/api';
import { useTheme } from '../../../theme';
import { formatAnswer } from '../../../utils/answers';

interface AnswerRowProps {
  question: Schemas['QuestionResult'];
  student: Schemas['StudentResult'];
}

export function AnswerRow({ question, student }: AnswerRowProps) {
  const { t } = useTranslation(['analytics', 'common', 'live']);
  const { colors } = useTheme();
  const tile = question.tiles.find(
    ({ studentId }) => studentId === student.studentId,
  );
  const [correctAnswer] = question.correctAnswers;
  const prompt = `${question.position + 1}. ${question.prompt || t('common:quickQuestion')}`;

  function getAnswerText() {
    if (tile?.answer) {
      return formatAnswer(question, tile.answer);
    }
    const isLeftOutForStudent =
      question.isScored &&
      !question.isExcluded &&
      !student.unansweredQuestionIds.includes(question.id);
    return t(isLeftOutForStudent ? 'results.beforeJoining' : 'results.skipped');
  }

  const notes = [
    ...(tile?.state === 'wrong' && correctAnswer
      ? [
          t('results.correctAnswer', {
            answer: formatAnswer(question, correctAnswer),
          }),
        ]
      : []),
    ...(question.isExcluded ? [t('results.excluded')] : []),
  ];
  const spokenState = tile?.answer ? [t(`live:states.${tile.state}`)] : [];
  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={[prompt, getAnswerText(), ...spokenState, ...notes].join(
        ', ',
      )}
      style={styles.row}
    >
      <Column isFlexible>
        <Text variant="caption" isSecondary>
          {prompt}
        </Text>
        <Text variant="bodyStrong" isSecondary={!tile?.answer}>
          {getAnswerText()}
        </Text>
        {notes.length > 0 && <Text variant="caption">{notes.join(' · ')}</Text>}
      </Column>
      {tile?.answer ? (
        <TileStateIcon state={tile.state} />
      ) : (
        <CircleMinus size={22} color={colors.textSecondary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
