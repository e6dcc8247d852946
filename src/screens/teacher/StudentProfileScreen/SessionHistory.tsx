import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { MasteryCard } from '../../../components/MasteryCard';
import { NoResultsState } from '../../../components/NoResultsState';
import { SectionCard } from '../../../components/SectionCard';
import { SessionRow } from '../../../components/SessionRow';
import { TrendCard } from '../../../components/TrendCard';
import { formatDate } from '../../../i18n/format';
import { formatSessionScore } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { toTrendPoints } from '../../../utils/trend';

const INITIAL_SESSION_COUNT = 8;

interface SessionHistoryProps {
  classId: string;
  studentId: string;
  profile: Schemas['StudentProfile'];
}

export function SessionHistory({
  classId,
  studentId,
  profile: { sessions, standards },
}: SessionHistoryProps) {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();

  function openSession({ id }: { id: string }) {
    navigation.navigate('SessionResults', { sessionId: id, studentId });
  }

  if (sessions.length + standards.length === 0) {
    return <NoResultsState classId={classId} />;
  }
  return (
    <>
      <TrendCard
        title={t('profile.trendTitle')}
        points={toTrendPoints(sessions, session => session.scorePct)}
        emptyMessage={t('noScores')}
        onSelectPoint={openSession}
      />
      <MasteryCard
        title={t('profile.masteryTitle')}
        classId={classId}
        standards={standards}
      />
      {sessions.length > 0 && (
        <SectionCard title={t('profile.history')} detail={t('newestFirst')}>
          <ExpandableRows
            hasDividers
            items={[...sessions].reverse()}
            initialCount={INITIAL_SESSION_COUNT}
            getKey={session => session.id}
            renderItem={session => (
              <SessionRow
                session={session}
                subtitle={`${formatDate(session.startedAt)} · ${formatSessionScore(session)}`}
                percent={session.scorePct}
                onPress={() => openSession(session)}
              />
            )}
          />
        </SectionCard>
      )}
    </>
  );
}
