import { create } from 'zustand';

/** Signed in, the socket decides. Signed out, the device's network status does. */
const useConnectionStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean) {
  useConnectionStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isOnline);
}
