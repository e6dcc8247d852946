import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useSessionResults } from '../../../hooks/queries/useAnalytics';
import { useCsvExport } from '../../../hooks/queries/useCsvExport';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api';
import { showErrorToast } from '../../../store/toastStore';
import { toCalendarDate } from '../../../utils/calendarDate';
import { ResultsBody } from './ResultsBody';

function ExportButton({ session }: { session: Schemas['SessionHeader'] }) {
  const { t } = useTranslation('analytics');
  const csvExport = useCsvExport();
  const date = toCalendarDate(session.startedAt ?? new Date());
  return (
    <IconButton
      icon={Share}
      label={t('export.title')}
      isLoading={csvExport.isPending}
      onPress={() =>
        csvExport.mutate(
          {
            url: '/sessions/{id}/results.csv',
            id: session.id,
            fileName: `${session.title} - ${date}`,
          },
          { onError: showErrorToast },
        )
      }
    />
  );
}

export function SessionResultsScreen({
  route,
  navigation,
}: ScreenProps<'SessionResults'>) {
  const { sessionId, questionId, studentId } = route.params;
  const { t } = useTranslation('analytics');
  const query = useSessionResults(sessionId);
  const session = getVisibleData(query)?.session;
  const footer = session && (
    <Button
      icon={ChartLine}
      label={t('classAnalytics')}
      onPress={() =>
        navigation.navigate(
          'ClassAnalytics',
          { classId: session.classId },
          { pop: true },
        )
      }
    />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader
        title={session?.title ?? t('results.title')}
        subtitle={
          session?.startedAt
            ? `${session.className} · ${formatDate(session.startedAt)}`
            : undefined
        }
        action={session && <ExportButton session={session} />}
      />
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
          {results => (
            <ResultsBody
              key={sessionId}
              results={results}
              initialQuestionId={questionId}
              initialStudentId={studentId}
            />
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
