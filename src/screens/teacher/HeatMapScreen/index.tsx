import { useTranslation } from 'react-i18next';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { NoResultsState } from '../../../components/NoResultsState';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useClassAnalytics } from '../../../hooks/queries/useAnalytics';
import { useAnalyticsFilter } from '../../../hooks/useAnalyticsFilter';
import type { ScreenProps } from '../../../navigation/routes';
import { ColumnPager } from './ColumnPager';
import { HeatMapHeader } from './HeatMapHeader';
import { HeatMapRow } from './HeatMapRow';
import { useColumnPage } from './useColumnPage';

export function HeatMapScreen({ route, navigation }: ScreenProps<'HeatMap'>) {
  const { classId } = route.params;
  const { t } = useTranslation('analytics');
  const { filterQuery } = useAnalyticsFilter();
  const query = useClassAnalytics(classId, filterQuery);
  const analytics = getVisibleData(query);
  const page = useColumnPage(analytics?.standards ?? []);
  const hasColumns = analytics !== undefined && page.standards.length > 0;
  return (
    <Screen footer={hasColumns && <ColumnPager page={page} />}>
      <NavigationHeader
        title={t('heatMap.title')}
        subtitle={analytics?.className}
      />
      {hasColumns ? (
        <>
          <HeatMapHeader
            page={page}
            onSelectStandard={standardId =>
              navigation.navigate('StandardDetail', { classId, standardId })
            }
          />
          <ScreenList
            isGrouped
            items={analytics.students}
            getKey={student => student.studentId}
            onRefresh={query.refetch}
            renderItem={student => (
              <HeatMapRow
                student={student}
                page={page}
                onPress={() =>
                  navigation.navigate('StudentProfile', {
                    classId,
                    studentId: student.studentId,
                  })
                }
              />
            )}
          />
        </>
      ) : (
        <ScreenScroll onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
            {() => <NoResultsState classId={classId} />}
          </QueryState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
