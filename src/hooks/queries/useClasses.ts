import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { upsertById } from '../../utils/lists';
import { useApi } from '../contexts';
import { useServerEvent } from '../useServerEvent';
import { queryRoots, useRefreshQueue, useRefreshRoots } from './queryRoots';

export type Class = Schemas['Class'];
export type StudentClass = Schemas['StudentClass'];

const classListKey = [queryRoots.classes, 'list'];
const getClassKey = (classId: string) => [queryRoots.classes, classId];

/** The teacher's classes in period order, archived ones included. */
export function useClasses() {
  const api = useApi();
  return useQuery({
    queryKey: classListKey,
    queryFn: async () =>
      (await api.get('/classes')).items.filter(item => 'joinCode' in item),
  });
}

/** The classes in which the student is enrolled, archived ones included. */
export function useStudentClasses() {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.classes, 'enrolled'],
    queryFn: async () =>
      (await api.get('/classes')).items.filter(item => 'joinedAt' in item),
  });
}

export function useClass(classId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getClassKey(classId),
    queryFn: () => api.get('/classes/{id}', { path: { id: classId } }),
    placeholderData: () =>
      queryClient
        .getQueryData<Class[]>(classListKey)
        ?.find(item => item.id === classId),
  });
}

function useClassMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Class>,
) {
  const queryClient = useQueryClient();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn,
    onSuccess: schoolClass => {
      queryClient.setQueryData(getClassKey(schoolClass.id), schoolClass);
      queryClient.setQueryData<Class[]>(
        classListKey,
        classes => classes && upsertById(classes, schoolClass),
      );
      refreshRoots('classes');
    },
  });
}

/** Creates a class, or with `classId` updates it. */
export function useSaveClass(classId?: string) {
  const api = useApi();
  return useClassMutation((body: Schemas['ClassRequest']) =>
    classId
      ? api.put('/classes/{id}', { path: { id: classId }, body })
      : api.post('/classes', { body }),
  );
}

export function useReplaceJoinCode(id: string) {
  const api = useApi();
  return useClassMutation(() =>
    api.post('/classes/{id}/join-code', { path: { id } }),
  );
}

export function useArchiveClass(id: string) {
  const api = useApi();
  return useClassMutation(() =>
    api.post('/classes/{id}/archive', { path: { id } }),
  );
}

export function useRestoreClass(id: string) {
  const api = useApi();
  return useClassMutation(() =>
    api.post('/classes/{id}/restore', { path: { id } }),
  );
}

export function useJoinClass() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (joinCode: string) =>
      api.post('/classes/join', { body: { joinCode } }),
    onSuccess: () => refreshRoots('classes', 'liveSessions', 'account'),
  });
}

/** Keeps class lists, rosters and their counts current. Mounted once, for both roles. */
export function useClassSync() {
  useServerEvent(
    'classChanged',
    useRefreshQueue('classes', 'liveSessions', 'analytics'),
  );
  useServerEvent(
    'enrollmentChanged',
    useRefreshQueue('classes', 'analytics', 'flags'),
  );
}
