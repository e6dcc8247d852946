import { create } from 'zustand';
import type { User } from '../services/api';

export interface AuthSession {
  token: string;
  user: User;
}

/** Why the user is back on Sign in without having asked for it. */
type SignOutReason = 'invalidToken';

interface AuthState {
  session: AuthSession | null;
  signOutReason: SignOutReason | null;
}

export const useAuthStore = create<AuthState>(() => ({
  session: null,
  signOutReason: null,
}));

export function setAuthSession(session: AuthSession) {
  useAuthStore.setState({ session, signOutReason: null });
}

export function clearAuthSession(signOutReason: SignOutReason | null = null) {
  useAuthStore.setState({ session: null, signOutReason });
}

/** Ignores a user other than the signed-in one, as a late response can deliver. */
export function updateCurrentUser(user: User) {
  const { session } = useAuthStore.getState();
  if (session?.user.id === user.id) {
    useAuthStore.setState({ session: { ...session, user } });
  }
}

/** Ignores a token other than the current one, as a late response can deliver. */
export function invalidateToken(token: string) {
  if (useAuthStore.getState().session?.token === token) {
    clearAuthSession('invalidToken');
  }
}
