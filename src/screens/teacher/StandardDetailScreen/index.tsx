import { useTranslation } from 'react-i18next';
import { AnalyticsFilterBar } from '../../../components/AnalyticsFilterBar';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { NoResultsState } from '../../../components/NoResultsState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { TrendCard } from '../../../components/TrendCard';
import { useStandardAnalytics } from '../../../hooks/queries/useAnalytics';
import { useAnalyticsFilter } from '../../../hooks/useAnalyticsFilter';
import type { ScreenProps } from '../../../navigation/routes';
import { toTrendPoints } from '../../../utils/trend';
import { MasteryComparison } from './MasteryComparison';
import { StandardQuestions } from './StandardQuestions';
import { StudentGroups } from './StudentGroups';

export function StandardDetailScreen({
  route,
  navigation,
}: ScreenProps<'StandardDetail'>) {
  const { classId, standardId } = route.params;
  const { t } = useTranslation('analytics');
  const { filterQuery } = useAnalyticsFilter();
  const query = useStandardAnalytics({ id: classId, standardId }, filterQuery);
  return (
    <Screen>
      <NavigationHeader
        title={query.data?.mastery.code ?? t('standard.title')}
        subtitle={query.data?.className}
      />
      <ScreenScroll onRefresh={query.refetch}>
        <AnalyticsFilterBar />
        <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
          {({ mastery, recentMastery, sessions, students, questions }) =>
            mastery.questionCount === 0 ? (
              <NoResultsState classId={classId} />
            ) : (
              <>
                <MasteryComparison overall={mastery} recent={recentMastery} />
                {mastery.masteryPct !== null && (
                  <TrendCard
                    title={t('standard.trendTitle')}
                    points={toTrendPoints(sessions, item => item.scorePct)}
                    emptyMessage={t('noScores')}
                    onSelectPoint={({ id }) =>
                      navigation.navigate('SessionResults', { sessionId: id })
                    }
                  />
                )}
                <StudentGroups
                  classId={classId}
                  code={mastery.code}
                  students={students}
                />
                <StandardQuestions questions={questions} />
              </>
            )
          }
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
