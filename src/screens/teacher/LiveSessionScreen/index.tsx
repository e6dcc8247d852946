import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect } from 'react';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useSessionOutline } from '../../../hooks/queries/useTeacherSnapshot';
import { useTeacherSnapshotEvents } from '../../../hooks/queries/useTeacherSnapshotEvents';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useStoredLiveRoute } from '../../../hooks/useStoredLiveRoute';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsOnline } from '../../../store/connectionStore';
import { LiveSessionView } from './LiveSessionView';

function LiveSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="50%" height={36} />
      <SkeletonBlock height={124} />
      <SkeletonBlock height={44} />
      <SkeletonBlock height={320} />
    </Skeleton>
  );
}

export function LiveSessionScreen({
  navigation,
  route: { params },
}: ScreenProps<'LiveSession'>) {
  const query = useSessionOutline(params.sessionId);
  const outline = getVisibleData(query);
  const isOnline = useIsOnline();
  const { setValue: storeRoute } = useStoredLiveRoute();

  useTeacherSnapshotEvents(params.sessionId);
  useKeepAwake(outline?.session.state === 'live');

  useEffect(() => {
    storeRoute(params);
    return navigation.addListener('beforeRemove', () => storeRoute(null));
  }, [navigation, params, storeRoute]);

  if (outline) {
    return (
      <LiveSessionView
        key={params.sessionId}
        outline={outline}
        isReconnecting={!isOnline || query.error !== null}
        isPresenting={params.isPresenting ?? false}
        onPresentingChange={isPresenting =>
          navigation.setParams({ isPresenting })
        }
        onShowResults={() =>
          navigation.replace('SessionResults', { sessionId: params.sessionId })
        }
      />
    );
  }
  return (
    <Screen>
      <NavigationHeader backIcon={ChevronDown} />
      <ScreenScroll>
        <QueryState query={query} skeleton={<LiveSkeleton />}>
          {() => null}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
