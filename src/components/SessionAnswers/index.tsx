import {
  useSessionOutline,
  useSnapshotSelector,
} from '../../hooks/queries/useTeacherSnapshot';
import { useTeacherSnapshotEvents } from '../../hooks/queries/useTeacherSnapshotEvents';
import { selectCountedTile } from '../../utils/liveSession/tiles';
import { AnswerDistribution } from '../AnswerDistribution';
import { QueryState } from '../QueryState';
import { ScoringActions } from '../ScoringActions';
import { Column } from '../Stack';

interface SessionAnswersProps {
  sessionId: string;
  questionId: string;
  onSelectStudent?: (studentId: string) => void;
}

/** Loads and shows the answers that count toward a question's score, with regrading. */
export function SessionAnswers({
  sessionId,
  questionId,
  onSelectStudent,
}: SessionAnswersProps) {
  const query = useSessionOutline(sessionId);
  useTeacherSnapshotEvents(sessionId);
  const tiles = useSnapshotSelector(sessionId, snapshot =>
    snapshot.students.map(({ id }) =>
      selectCountedTile(snapshot, questionId, id),
    ),
  );
  const question = query.data?.questions.find(({ id }) => id === questionId);
  return (
    <QueryState query={query}>
      {outline =>
        question && (
          <Column key={questionId} gap="md">
            <AnswerDistribution
              outline={outline}
              question={question}
              tiles={tiles ?? []}
              onSelectStudent={onSelectStudent}
            />
            <ScoringActions sessionId={sessionId} question={question} />
          </Column>
        )
      }
    </QueryState>
  );
}
