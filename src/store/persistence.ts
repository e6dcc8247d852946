import type { AppServices } from '../services/AppServices';
import { clearUserStorage } from '../services/userStorage';
import { useAuthStore } from './authStore';
import { defaultPreferences, usePreferencesStore } from './preferencesStore';

const PREFERENCES_KEY = 'preferences';

/** Needs no network, so starting offline keeps the user signed in. */
export async function restoreStores({ secureStorage, storage }: AppServices) {
  const [sessionJson, preferencesJson] = await Promise.all([
    secureStorage.read(),
    storage.getItem(PREFERENCES_KEY),
  ]);
  useAuthStore.setState({
    session: JSON.parse(sessionJson ?? 'null'),
    signOutReason: null,
  });
  usePreferencesStore.setState({
    ...defaultPreferences,
    ...JSON.parse(preferencesJson ?? '{}'),
  });
}

/** Writes every change to the device until the returned function is called. */
export function persistStores(
  { secureStorage, storage }: AppServices,
  onError: (error: unknown) => void,
): () => void {
  // In order: a slow write of the token must not complete after its removal.
  let pendingWrites: Promise<unknown> = Promise.resolve();
  function enqueueWrite(write: () => Promise<unknown>) {
    pendingWrites = pendingWrites.then(write).catch(onError);
  }

  const unsubscribeAuth = useAuthStore.subscribe(({ session }) =>
    enqueueWrite(() =>
      session
        ? secureStorage.write(JSON.stringify(session))
        : Promise.all([secureStorage.clear(), clearUserStorage(storage)]),
    ),
  );
  const unsubscribePreferences = usePreferencesStore.subscribe(preferences =>
    enqueueWrite(() =>
      storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)),
    ),
  );
  return () => {
    unsubscribeAuth();
    unsubscribePreferences();
  };
}
