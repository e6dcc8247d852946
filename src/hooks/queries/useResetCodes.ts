import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';
import { useApi } from '../contexts';
import { queryRoots } from './queryRoots';

const resetPermissionsKey = [queryRoots.account, 'resetPermissions'];

export function useCreateSavedResetCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['PasswordConfirmation']) =>
      api.post('/me/reset-code', { body }),
  });
}

export function useIssueResetCode(classId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (studentId: string) =>
      api.post('/classes/{id}/students/{studentId}/reset-code', {
        path: { id: classId, studentId },
      }),
  });
}

export function useResetPermissions() {
  const api = useApi();
  return useQuery({
    queryKey: resetPermissionsKey,
    queryFn: async () => (await api.get('/me/reset-permissions')).items,
  });
}

export function useSetResetPermission() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      teacherId,
      isAllowed,
    }: {
      teacherId: string;
      isAllowed: boolean;
    }) =>
      api.put('/me/reset-permissions/{teacherId}', {
        path: { teacherId },
        body: { isAllowed },
      }),
    onSuccess: () =>
      refreshQueries(queryClient, { queryKey: resetPermissionsKey }),
  });
}

/** Returns a function that refetches the saved code's status, the permissions and the resets. */
export function useRefreshPasswordRecovery() {
  const queryClient = useQueryClient();
  return () => refreshQueries(queryClient, { queryKey: [queryRoots.account] });
}

export function usePasswordResets() {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.account, 'passwordResets'],
    queryFn: async () => (await api.get('/me/password-resets')).items,
  });
}
