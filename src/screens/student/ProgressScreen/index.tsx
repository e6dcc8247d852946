import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GoalSheet } from '../../../components/GoalSheet';
import { LargeHeader } from '../../../components/LargeHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SessionRow } from '../../../components/SessionRow';
import { TrendCard } from '../../../components/TrendCard';
import { useProgress } from '../../../hooks/queries/useProgress';
import { formatDate } from '../../../i18n/format';
import type { StudentTabRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api';
import { createGoalValues, type GoalValues } from '../../../utils/goals';
import { toTrendPoints } from '../../../utils/trend';
import { ClassFilter } from './ClassFilter';
import { SkillsCard } from './SkillsCard';

export function ProgressScreen({
  route,
  navigation: tabs,
}: BottomTabScreenProps<StudentTabRoutes, 'Progress'>) {
  const { t } = useTranslation(['progress', 'common', 'mastery']);
  const navigation = useNavigation();
  const classId = route.params?.classId;
  const query = useProgress(classId);
  const progress = getVisibleData(query);
  const hasResults =
    progress !== undefined &&
    (progress.sessions.length > 0 || progress.standards.length > 0);
  const [goalValues, setGoalValues] = useState<GoalValues | null>(null);

  function openSession({ id }: { id: string }) {
    navigation.navigate('SessionReview', { sessionId: id });
  }

  function renderSummary({ sessions, standards }: Schemas['Progress']) {
    return (
      <>
        <TrendCard
          title={t('average')}
          points={toTrendPoints(sessions, session => session.scorePct)}
          emptyMessage={t('noScores')}
          onSelectPoint={openSession}
        />
        {standards.length > 0 && (
          <SkillsCard
            skills={standards}
            onCreateGoal={skill => setGoalValues(createGoalValues(skill))}
          />
        )}
        {sessions.length > 0 && <SectionHeader title={t('recentScores')} />}
      </>
    );
  }

  function renderSession(session: Schemas['ScoredSession']) {
    const details = [session.className, formatDate(session.startedAt)];
    if (session.scorePct === null) {
      details.push(t('mastery:notScored'));
    }
    return (
      <SessionRow
        session={session}
        subtitle={details.join(' · ')}
        percent={session.scorePct}
        onPress={() => openSession(session)}
      />
    );
  }

  const placeholder = (
    <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
      {() => (
        <EmptyState
          icon={ChartLine}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button
            label={t('empty.action')}
            onPress={() => tabs.navigate('StudentHome')}
          />
        </EmptyState>
      )}
    </QueryState>
  );

  return (
    <Screen hasGradient>
      <ScreenList
        isGrouped
        items={[...(progress?.sessions ?? [])].reverse()}
        getKey={session => session.id}
        renderItem={renderSession}
        onRefresh={query.refetch}
        header={
          <>
            <LargeHeader title={t('common:tabs.progress')} />
            <ClassFilter
              classId={classId}
              onChange={id => tabs.setParams({ classId: id })}
            />
            {hasResults && renderSummary(progress)}
          </>
        }
        placeholder={hasResults ? undefined : placeholder}
      />
      <GoalSheet
        initialValues={goalValues}
        onClose={() => setGoalValues(null)}
        onSaved={() => tabs.navigate('Goals')}
      />
    </Screen>
  );
}
