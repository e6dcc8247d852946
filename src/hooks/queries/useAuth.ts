import { useMutation } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { clearAuthSession, setAuthSession } from '../../store/authStore';
import { useApi } from '../contexts';

export function useSignIn() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['LoginRequest']) =>
      api.post('/auth/login', { body }),
    onSuccess: session => setAuthSession(session),
  });
}

export function useRegister() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RegisterRequest']) =>
      api.post('/auth/register', { body }),
    onSuccess: session => setAuthSession(session),
  });
}

export function useResetPassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ResetPasswordRequest']) =>
      api.post('/auth/reset-password', { body }),
    onSuccess: session => setAuthSession(session),
  });
}

/** The device forgets the token at once, so that signing out of a shared device also works offline. */
export function useSignOut() {
  const api = useApi();
  return useMutation({
    mutationFn: () => {
      clearAuthSession();
      return api.post('/auth/logout');
    },
  });
}

export function useSignOutEverywhere() {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/auth/logout-all'),
    onSuccess: () => clearAuthSession(),
  });
}
