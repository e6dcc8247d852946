import { useNavigation } from '@react-navigation/native';
import { Divider } from '../../../../components/Divider';
import { FlagRow } from '../../../../components/FlagRow';
import { FlagSheet } from '../../../../components/FlagSheet';
import { Column } from '../../../../components/Stack';
import type {
  SessionOutline,
  SessionQuestion,
} from '../../../../utils/liveSession/types';
import { ResetCodeRow } from './ResetCodeRow';
import { StudentAnswers } from './StudentAnswers';
import { StudentHeader } from './StudentHeader';

interface StudentSheetProps {
  outline: SessionOutline;
  /** The question on screen, whose standard the header reports on. */
  question: SessionQuestion | undefined;
  studentId: string | undefined;
  isVisible: boolean;
  onClose: () => void;
}

export function StudentSheet({
  outline,
  question,
  studentId,
  isVisible,
  onClose,
}: StudentSheetProps) {
  const navigation = useNavigation();
  const { classId, id: sessionId } = outline.session;
  const student = outline.students.find(({ id }) => id === studentId);
  if (!student) {
    return null;
  }
  const flags = outline.flags.filter(flag => flag.studentId === student.id);
  const openProfile = () =>
    navigation.navigate('StudentProfile', { classId, studentId: student.id });
  return (
    <FlagSheet
      key={student.id}
      isVisible={isVisible}
      onClose={onClose}
      classId={classId}
      studentId={student.id}
      studentName={student.displayName}
      renderHeader={leaveSheet => (
        <Column gap="xs">
          <StudentHeader
            session={outline.session}
            student={student}
            question={question}
            onPress={() => leaveSheet(openProfile)}
          />
          <Divider />
          <StudentAnswers sessionId={sessionId} studentId={student.id} />
          {flags.map(flag => (
            <FlagRow key={flag.id} flag={flag} isNameHidden />
          ))}
          {!student.isConnected && (
            <ResetCodeRow classId={classId} student={student} />
          )}
        </Column>
      )}
    />
  );
}
