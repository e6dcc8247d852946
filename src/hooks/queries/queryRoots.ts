import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { refreshQueries } from '../../services/queryClient';
import { createRefreshQueue } from '../../services/refreshQueue';

/** The first element of every query key. A change names the roots that it makes stale. */
export const queryRoots = {
  account: 'account',
  /** Results, analytics, profiles, progress and goals: everything computed from responses. */
  analytics: 'analytics',
  assessments: 'assessments',
  classes: 'classes',
  flags: 'flags',
  liveSessions: 'liveSessions',
  orgs: 'orgs',
  sharedAssessments: 'sharedAssessments',
  snapshots: 'snapshots',
  standards: 'standards',
} as const;

type QueryRoot = keyof typeof queryRoots;

/** Returns a function that refetches mounted queries under `roots` and marks the rest stale. */
export function useRefreshRoots() {
  const queryClient = useQueryClient();
  return useCallback(
    (...roots: QueryRoot[]) => {
      for (const root of roots) {
        refreshQueries(queryClient, { queryKey: [root] });
      }
    },
    [queryClient],
  );
}

/** Like `useRefreshRoots`, for events that arrive in bursts. `roots` must not change. */
export function useRefreshQueue(...roots: QueryRoot[]) {
  const queryClient = useQueryClient();
  const [queueRefresh] = useState(() =>
    createRefreshQueue(queryClient, {
      predicate: ({ queryKey }) => roots.some(root => root === queryKey[0]),
    }),
  );
  return queueRefresh;
}
