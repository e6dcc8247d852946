import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { upsertById } from '../../utils/lists';
import { useApi, useCurrentUser } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export type Org = Schemas['Org'];
export type OrgMember = Schemas['OrgMember'];

const orgListKey = [queryRoots.orgs, 'list'];
const getOrgKey = (orgId: string) => [queryRoots.orgs, orgId];

export function useOrgs() {
  const api = useApi();
  return useQuery({
    queryKey: orgListKey,
    queryFn: async () => (await api.get('/orgs')).items,
  });
}

export function useOrg(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getOrgKey(id),
    queryFn: () => api.get('/orgs/{id}', { path: { id } }),
  });
}

export function useOrgMembers(id: string) {
  const api = useApi();
  return usePagedQuery([queryRoots.orgs, id, 'members'], cursor =>
    api.get('/orgs/{id}/members', { path: { id }, query: { cursor } }),
  );
}

/** Writes the result to the cache at once, so that a new org can be selected before the refetch. */
function useOrgMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Org>,
) {
  const queryClient = useQueryClient();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn,
    onSuccess: org => {
      queryClient.setQueryData(getOrgKey(org.id), org);
      queryClient.setQueryData<Org[]>(
        orgListKey,
        orgs => orgs && upsertById(orgs, org),
      );
      refreshRoots('orgs', 'sharedAssessments');
    },
  });
}

export function useCreateOrg() {
  const api = useApi();
  return useOrgMutation((body: Schemas['CreateOrgRequest']) =>
    api.post('/orgs', { body }),
  );
}

export function useJoinOrg() {
  const api = useApi();
  return useOrgMutation((body: Schemas['JoinOrgRequest']) =>
    api.post('/orgs/join', { body }),
  );
}

export function useRenameOrg(id: string) {
  const api = useApi();
  return useOrgMutation((body: Schemas['RenameOrgRequest']) =>
    api.patch('/orgs/{id}', { path: { id }, body }),
  );
}

export function useReplaceInviteCode(id: string) {
  const api = useApi();
  return useOrgMutation(() =>
    api.post('/orgs/{id}/invite-code', { path: { id } }),
  );
}

export function useRemoveOrgMember(id: string) {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    async mutationFn(removal: { userId: string; replacesCode: boolean }) {
      if (removal.replacesCode) {
        await api.post('/orgs/{id}/invite-code', { path: { id } });
      }
      await api.delete('/orgs/{id}/members/{userId}', {
        path: { id, userId: removal.userId },
      });
    },
    onSettled: () => refreshRoots('orgs', 'sharedAssessments'),
  });
}

export function useLeaveOrg(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshRoots = useRefreshRoots();
  const { id: userId } = useCurrentUser();
  return useMutation({
    mutationFn: () =>
      api.delete('/orgs/{id}/members/{userId}', { path: { id, userId } }),
    onSuccess: () => {
      // Only the list: refetching the org would show a 404 on its screen as that closes.
      queryClient.setQueryData<Org[]>(orgListKey, orgs =>
        orgs?.filter(org => org.id !== id),
      );
      refreshRoots('sharedAssessments', 'assessments');
    },
  });
}
