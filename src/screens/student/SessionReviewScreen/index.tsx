import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { SessionRecap } from '../../../components/SessionRecap';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useStudentSnapshot } from '../../../hooks/queries/useStudentSnapshot';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={116} />
    <SkeletonBlock width="35%" height={23} />
    <SkeletonBlock height={168} />
    <SkeletonBlock height={168} />
  </Skeleton>
);

export function SessionReviewScreen({ route }: ScreenProps<'SessionReview'>) {
  const { t } = useTranslation('answer');
  const query = useStudentSnapshot(route.params.sessionId);
  const snapshot = getVisibleData(query);
  const session = snapshot?.session;
  return (
    <Screen>
      <NavigationHeader
        title={session?.title ?? t('recap.answers')}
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
          <QueryState query={query} skeleton={skeleton}>
            {() => null}
          </QueryState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
