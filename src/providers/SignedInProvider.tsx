import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  ApiContext,
  RealtimeContext,
  UserContext,
  UserStorageContext,
  useServices,
} from '../hooks/contexts';
import { createApiClient } from '../services/api';
import type { AppServices } from '../services/AppServices';
import { createQueryClient, refreshQueries } from '../services/queryClient';
import { createRealtimeClient } from '../services/realtimeClient';
import { createUserStorage } from '../services/userStorage';
import { invalidateToken, type AuthSession } from '../store/authStore';
import { setIsOnline } from '../store/connectionStore';
import { hideToast } from '../store/toastStore';
import { useConnection } from './useConnection';

function createClients(
  { apiUrl, storage }: AppServices,
  { token, user }: AuthSession,
) {
  const queryClient = createQueryClient();
  const onInvalidToken = () => invalidateToken(token);
  return {
    queryClient,
    userStorage: createUserStorage(storage, user.id),
    api: createApiClient({ apiUrl, token, onInvalidToken }),
    realtime: createRealtimeClient({
      apiUrl,
      token,
      onInvalidToken,
      onConnect: () => setIsOnline(true),
      onDisconnect: () => setIsOnline(false),
      onResync: () => refreshQueries(queryClient),
    }),
  };
}

/** Key it by the token: each sign-in gets its own cache and socket, because devices are shared. */
export function SignedInProvider({
  session,
  children,
}: PropsWithChildren<{ session: AuthSession }>) {
  const services = useServices();
  const [{ queryClient, userStorage, api, realtime }] = useState(() =>
    createClients(services, session),
  );

  useConnection(realtime);

  useEffect(
    () => () => {
      queryClient.clear();
      hideToast();
    },
    [queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>
        <RealtimeContext value={realtime}>
          <UserStorageContext value={userStorage}>
            <UserContext value={session.user}>{children}</UserContext>
          </UserStorageContext>
        </RealtimeContext>
      </ApiContext>
    </QueryClientProvider>
  );
}
