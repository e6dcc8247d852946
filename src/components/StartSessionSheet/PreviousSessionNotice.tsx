import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useClassSessions } from '../../hooks/queries/useAnalytics';
import { formatDate } from '../../i18n/format';
import { Notice } from '../Notice';

interface PreviousSessionNoticeProps {
  classId: string;
  assessmentId: string;
}

/** Renders nothing unless the class answered the assessment in one of its recent sessions. */
export function PreviousSessionNotice({
  classId,
  assessmentId,
}: PreviousSessionNoticeProps) {
  const { t } = useTranslation('live');
  const previousSession = useClassSessions(classId).data?.find(
    session =>
      session.assessmentId === assessmentId && session.participantCount > 0,
  );
  if (!previousSession) {
    return null;
  }
  const date = formatDate(previousSession.startedAt);
  return (
    <Notice
      tone="answered"
      icon={History}
      message={t('start.previousSession', { date })}
    />
  );
}
