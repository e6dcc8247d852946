import { useMutation } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { setAuthSession } from '../../store/authStore';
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
