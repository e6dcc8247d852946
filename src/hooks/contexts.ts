import { createContext, useContext, type Context } from 'react';
import type { ApiClient, User } from '../services/api';
import type { AppServices } from '../services/AppServices';
import type { RealtimeClient } from '../services/realtimeClient';
import type { UserStorage } from '../services/userStorage';
import type { DraftStore } from '../store/drafts';

export const ServicesContext = createContext<AppServices | null>(null);
export const ApiContext = createContext<ApiClient | null>(null);
export const RealtimeContext = createContext<RealtimeClient | null>(null);
export const UserContext = createContext<User | null>(null);
export const UserStorageContext = createContext<UserStorage | null>(null);
export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
) {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}

export function useRealtime(): RealtimeClient {
  return useRequiredContext(RealtimeContext, 'RealtimeContext');
}

export function useCurrentUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

export function useUserStorage(): UserStorage {
  return useRequiredContext(UserStorageContext, 'UserStorageContext');
}

/** For teachers only. */
export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}
