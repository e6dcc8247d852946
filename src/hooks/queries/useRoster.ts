import { useMutation, useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';

export type RosterStudent = Schemas['RosterStudent'];

export function useRoster(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.classes, id, 'roster'],
    queryFn: async () =>
      (await api.get('/classes/{id}/students', { path: { id } })).items,
  });
}

function useRefreshRoster() {
  const refreshRoots = useRefreshRoots();
  return () => refreshRoots('classes', 'analytics', 'flags', 'snapshots');
}

export function useSetRosterName(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: ({
      studentId,
      rosterName,
    }: Pick<RosterStudent, 'studentId' | 'rosterName'>) =>
      api.put('/classes/{id}/students/{studentId}/roster-name', {
        path: { id, studentId },
        body: { rosterName },
      }),
    onSuccess: useRefreshRoster(),
  });
}

export function useRemoveStudent(id: string) {
  const api = useApi();
  return useMutation({
    async mutationFn(removal: { studentId: string; replacesCode: boolean }) {
      // The code changes first, so that the student cannot rejoin in between.
      if (removal.replacesCode) {
        await api.post('/classes/{id}/join-code', { path: { id } });
      }
      await api.delete('/classes/{id}/students/{studentId}', {
        path: { id, studentId: removal.studentId },
      });
    },
    onSettled: useRefreshRoster(),
  });
}
