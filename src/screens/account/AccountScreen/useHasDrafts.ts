import { useQuery } from '@tanstack/react-query';
import { useUserStorage } from '../../../hooks/contexts';

/** Whether signing out would discard an assessment draft. Read again whenever `isEnabled` turns true. */
export function useHasDrafts(isEnabled: boolean): boolean | undefined {
  const userStorage = useUserStorage();
  return useQuery({
    queryKey: ['userStorage', 'hasDrafts', isEnabled],
    queryFn: async () => (await userStorage.listKeys('draft:')).length > 0,
    enabled: isEnabled,
    networkMode: 'always',
    gcTime: 0,
  }).data;
}
