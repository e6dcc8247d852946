import { screen } from '@testing-library/react-native';
import { renderLiveSession } from '../../../../dev/testing/renderLiveSession';
import { setWindowSize } from '../../../../dev/testing/setWindowSize';

const FULL_TOTAL = '0% answered · 0/3';

it('shows the full summary on a standard phone', async () => {
  setWindowSize();

  await renderLiveSession();

  expect(screen.getByText(FULL_TOTAL)).toBeOnTheScreen();
});

it.each([
  ['on a small phone', { width: 320, height: 568 }],
  ['with large text', { fontScale: 2 }],
])('condenses the summary %s', async (_, windowSize) => {
  setWindowSize(windowSize);

  await renderLiveSession();

  expect(screen.getByText('answered')).toBeOnTheScreen();
  expect(screen.queryByText(FULL_TOTAL)).not.toBeOnTheScreen();
});

it('shows the grid beside the answers on a tablet', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await renderLiveSession();

  expect(screen.getByRole('button', { name: /^Ava Patel/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Answers' })).toBeSelected();
});
