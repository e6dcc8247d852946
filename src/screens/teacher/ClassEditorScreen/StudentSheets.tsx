import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { IssueResetCodeSheet } from '../../../components/IssueResetCodeSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import { RemovePersonSheet } from '../../../components/RemovePersonSheet';
import {
  useRemoveStudent,
  useRoster,
  type RosterStudent,
} from '../../../hooks/queries/useRoster';
import { RosterNameSheet } from './RosterNameSheet';

export interface StudentAction {
  student: RosterStudent;
  /** Null while no sheet is open; the student stays, so that a sheet can slide out. */
  name: 'menu' | 'rename' | 'resetCode' | 'remove' | null;
}

interface StudentSheetsProps {
  classId: string;
  action: StudentAction;
  onChange: (action: StudentAction) => void;
}

export function StudentSheets({
  classId,
  action,
  onChange,
}: StudentSheetsProps) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const removeStudent = useRemoveStudent(classId);
  // The row can change while a sheet is open, and is gone once the student is removed.
  const student =
    useRoster(classId).data?.find(
      row => row.studentId === action.student.studentId,
    ) ?? action.student;
  const { studentId, displayName, isResetAllowed } = student;
  const openSheet = (name: StudentAction['name']) =>
    onChange({ student, name });
  const closeSheet = () => openSheet(null);

  return (
    <>
      <MenuSheet
        isVisible={action.name === 'menu'}
        onClose={closeSheet}
        title={displayName}
        items={[
          {
            icon: ChartLine,
            title: t('roster.viewProfile'),
            onPress: () =>
              navigation.navigate('StudentProfile', { classId, studentId }),
          },
          {
            icon: UserPen,
            title: t('rosterName.action'),
            onPress: () => openSheet('rename'),
          },
          {
            icon: KeyRound,
            title: t('roster.resetPassword'),
            subtitle: isResetAllowed ? undefined : t('roster.resetNotAllowed'),
            onPress: () => openSheet('resetCode'),
          },
          {
            icon: UserMinus,
            title: t('roster.remove'),
            isDestructive: true,
            onPress: () => openSheet('remove'),
          },
        ]}
      />
      <RosterNameSheet
        isVisible={action.name === 'rename'}
        onClose={closeSheet}
        classId={classId}
        student={student}
      />
      <IssueResetCodeSheet
        classId={classId}
        student={
          action.name === 'resetCode'
            ? { id: studentId, name: displayName, isResetAllowed }
            : null
        }
        onClose={closeSheet}
      />
      <RemovePersonSheet
        isVisible={action.name === 'remove'}
        onClose={closeSheet}
        name={displayName}
        message={t('roster.removeMessage')}
        onRemove={replacesCode =>
          removeStudent.mutateAsync({ studentId, replacesCode })
        }
      />
    </>
  );
}
