import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StudentPercentRow } from '../../../components/StudentPercentRow';
import { formatSessionScore } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';

type Student = Schemas['StudentResult'];

interface StudentListProps {
  students: Student[];
  onSelect: (studentId: string) => void;
}

/** Lowest score first, then those without a score, then those without answers. */
function getRank({ scorePct, hasResponses }: Student) {
  return scorePct ?? (hasResponses ? 101 : 102);
}

export function StudentRows({ students, onSelect }: StudentListProps) {
  const { t } = useTranslation('analytics');

  function describeStudent(student: Student) {
    const count = student.unansweredQuestionIds.length;
    const score = formatSessionScore(student);
    return count > 0
      ? `${score} · ${t('results.skippedCount', { count })}`
      : score;
  }

  return (
    <ExpandableRows
      items={[...students].sort(
        (first, second) => getRank(first) - getRank(second),
      )}
      getKey={student => student.studentId}
      renderItem={student => (
        <StudentPercentRow
          student={student}
          subtitle={describeStudent(student)}
          percent={student.scorePct}
          onPress={() => onSelect(student.studentId)}
        />
      )}
    />
  );
}

export function StudentList(props: StudentListProps) {
  const { t } = useTranslation('analytics');
  return (
    <ListGroup>
      {props.students.length > 0 ? (
        <StudentRows {...props} />
      ) : (
        <ListRow title={t('results.noStudents')} />
      )}
    </ListGroup>
  );
}
