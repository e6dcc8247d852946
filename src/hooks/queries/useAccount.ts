import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schemas } from '../../services/api';
import { clearAuthSession, updateCurrentUser } from '../../store/authStore';
import { useApi, useServices } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';

/** Keeps the stored user record, which lets the app start offline, equal to the server's. */
export function useCurrentUserSync() {
  const api = useApi();
  const { data: user } = useQuery({
    queryKey: [queryRoots.account, 'user'],
    queryFn: () => api.get('/me'),
  });
  useEffect(() => {
    if (user) {
      updateCurrentUser(user);
    }
  }, [user]);
}

export function useRenameUser() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (body: Schemas['UpdateUserRequest']) =>
      api.patch('/me', { body }),
    onSuccess: () => refreshRoots('account', 'orgs', 'sharedAssessments'),
  });
}

export function useChangePassword() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      api.post('/me/password', { body }),
    onSuccess: () => refreshRoots('account'),
  });
}

export function useExportAccount() {
  const api = useApi();
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        fileName: 'bellslip-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await api.get('/me/export'), null, 2),
      }),
  });
}

export function useDeleteAccount() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['PasswordConfirmation']) =>
      api.post('/me/delete', { body }),
    onSuccess: () => clearAuthSession(),
  });
}
