import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { PercentBadge } from '../../../components/PercentBadge';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSessionScore } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { AnswerRow } from './AnswerRow';

interface StudentAnswersSheetProps {
  student: Schemas['StudentResult'] | undefined;
  questions: Schemas['QuestionResult'][];
  onClose: () => void;
  onOpenProfile: (studentId: string) => void;
}

export function StudentAnswersSheet({
  student,
  questions,
  onClose,
  onOpenProfile,
}: StudentAnswersSheetProps) {
  const { t } = useTranslation('analytics');
  const footer = student && (
    <Button
      icon={UserRound}
      label={t('results.openProfile')}
      onPress={() => onOpenProfile(student.studentId)}
    />
  );
  return (
    <Sheet
      isVisible={student !== undefined}
      onClose={onClose}
      title={student?.displayName ?? ''}
      footer={footer}
    >
      {student && (
        <Row gap="sm" isWrapping>
          {student.scorePct !== null && (
            <PercentBadge percent={student.scorePct} />
          )}
          <Text isSecondary>{formatSessionScore(student)}</Text>
        </Row>
      )}
      {student?.hasResponses && (
        <ExpandableRows
          hasDividers
          items={questions.filter(question => question.isLaunched)}
          getKey={question => question.id}
          renderItem={question => (
            <AnswerRow question={question} student={student} />
          )}
        />
      )}
    </Sheet>
  );
}
