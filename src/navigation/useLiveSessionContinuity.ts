import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLiveSessions } from '../hooks/queries/useLiveSessions';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useStoredLiveRoute } from '../hooks/useStoredLiveRoute';

/** Keeps the display on while a session is live, and reopens the live screen after a restart. */
export function useLiveSessionContinuity() {
  const navigation = useNavigation();
  const { data: liveSessions } = useLiveSessions();
  const { value: storedRoute, isLoaded } = useStoredLiveRoute();
  const hasRestored = useRef(false);

  useKeepAwake(Boolean(liveSessions?.length));

  useEffect(() => {
    if (hasRestored.current || !isLoaded || !liveSessions) {
      return;
    }
    hasRestored.current = true;
    const isStillLive = liveSessions.some(
      session => session.id === storedRoute?.sessionId,
    );
    if (storedRoute && isStillLive) {
      navigation.navigate('LiveSession', storedRoute, { pop: true });
    }
  }, [navigation, liveSessions, storedRoute, isLoaded]);
}
