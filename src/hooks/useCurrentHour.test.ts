import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCurrentHour } from './useCurrentHour';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates when the app resumes on a later day', async () => {
  jest.setSystemTime(new Date(2027, 1, 10, 15, 30));
  const { result } = await renderHook(useCurrentHour);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date(2027, 1, 11, 8, 15));

  await act(() => onAppStateChange('active'));

  expect(result.current).toEqual(new Date(2027, 1, 11, 8));
});
