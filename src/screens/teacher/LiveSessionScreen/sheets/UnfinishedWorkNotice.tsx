import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { countWaitingStudents } from '../../../../utils/liveSession/tiles';
import { getUnlaunchedQuestions } from '../sessionActions';

/** What ending the session now would cut short. Renders nothing when the class is done. */
export function UnfinishedWorkNotice({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('live');
  const waitingCount = useSnapshotSelector(sessionId, countWaitingStudents);
  const unlaunchedCount = useSnapshotSelector(
    sessionId,
    snapshot => getUnlaunchedQuestions(snapshot).length,
  );
  const message = [
    waitingCount && t('confirm.waiting', { count: waitingCount }),
    unlaunchedCount && t('confirm.unlaunched', { count: unlaunchedCount }),
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Notice message={message} /> : null;
}
