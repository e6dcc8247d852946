import { useQuery } from '@tanstack/react-query';
import { useUserStorage } from '../../../hooks/contexts';
import { hasStoredDrafts } from '../../../store/drafts/draftStorage';

/** Whether signing out would discard an assessment draft. Read again whenever `isEnabled` turns true. */
export function useHasDrafts(isEnabled: boolean): boolean | undefined {
  const userStorage = useUserStorage();
  const { data, isError } = useQuery({
    queryKey: ['userStorage', 'hasDrafts', isEnabled],
    queryFn: () => hasStoredDrafts(userStorage),
    enabled: isEnabled,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  // Unreadable storage must not prevent signing out of a shared device.
  return isError ? false : data;
}
