import { useEffect } from 'react';
import type {
  ServerEventListener,
  ServerEventName,
} from '../services/realtimeClient';
import { useRealtime } from './contexts';
import { useLatestRef } from './useLatestRef';

/** Events can arrive late, twice or out of order, and for any session that this device has joined. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: ServerEventListener<Name>,
) {
  const realtime = useRealtime();
  const listenerRef = useLatestRef(listener);
  useEffect(
    () => realtime.subscribe(name, payload => listenerRef.current(payload)),
    [realtime, name, listenerRef],
  );
}
