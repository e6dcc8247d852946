import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { SessionRecap } from '../../../components/SessionRecap';
import { useStudentSnapshot } from '../../../hooks/queries/useStudentSnapshot';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

export function SessionReviewScreen({ route }: ScreenProps<'SessionReview'>) {
  const query = useStudentSnapshot(route.params.sessionId);
  const snapshot = getVisibleData(query);
  const session = snapshot?.session;
  return (
    <Screen>
      <NavigationHeader
        title={session?.title}
        subtitle={
          session?.startedAt
            ? `${session.className} · ${formatDate(session.startedAt)}`
            : undefined
        }
      />
      {snapshot ? (
        <SessionRecap snapshot={snapshot} onRefresh={query.refetch} />
      ) : (
        <ScreenScroll>
          <QueryState query={query}>{() => null}</QueryState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
