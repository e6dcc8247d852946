import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/contexts';
import type { RealtimeClient } from '../services/realtimeClient';
import { setIsOnline, useIsOnline } from '../store/connectionStore';

/** Keeps the socket open, and reopens it whenever the device gives reason to doubt it. */
export function useConnection(realtime: RealtimeClient) {
  const { networkStatus } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    realtime.reopen();
    return realtime.close;
  }, [realtime]);

  useEffect(() => {
    let wasNetworkOnline = true;
    return networkStatus.subscribe(isNetworkOnline => {
      if (isNetworkOnline === wasNetworkOnline) {
        return;
      }
      wasNetworkOnline = isNetworkOnline;
      if (!isNetworkOnline) {
        setIsOnline(false);
      }
      // Also when reported offline: a socket that connects proves the report wrong.
      realtime.reopen();
    });
  }, [networkStatus, realtime]);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        realtime.reopen();
      }
      focusManager.setFocused(!wasInBackground);
    });
    return () => subscription.remove();
  }, [realtime]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
