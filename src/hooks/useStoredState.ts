import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { showErrorToast } from '../store/toastStore';
import { useUserStorage } from './contexts';

/** State that survives a restart, such as a filter. Signing out deletes it. */
export function useStoredState<Value>(key: string, defaultValue: Value) {
  const userStorage = useUserStorage();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: ['userStorage', key],
    queryFn: () => userStorage.read<Value>(key),
    networkMode: 'always',
    staleTime: 'static',
  });
  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(['userStorage', key], value);
      userStorage.write(key, value).catch(showErrorToast);
    },
    [queryClient, userStorage, key],
  );
  return { value: data ?? defaultValue, setValue, isLoaded: !isPending };
}
