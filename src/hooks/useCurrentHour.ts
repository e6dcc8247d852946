import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getCurrentHourMs(): number {
  return moment().startOf('hour').valueOf();
}

/** The start of the current hour. It updates when the app resumes, which may be days later. */
export function useCurrentHour(): Date {
  return new Date(useSyncExternalStore(subscribeToAppState, getCurrentHourMs));
}
