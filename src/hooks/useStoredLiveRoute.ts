import type { TeacherRoutes } from '../navigation/routes';
import { useStoredState } from './useStoredState';

/** The parameters of the live screen while this device has it open, kept across a restart. */
export function useStoredLiveRoute() {
  return useStoredState<TeacherRoutes['LiveSession'] | null>('liveRoute', null);
}
