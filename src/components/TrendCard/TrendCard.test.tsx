import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { TrendCard } from '.';

const WIDTH = 300;

function renderTrend(percents: number[]) {
  const points = percents.map((percent, index) => ({
    id: `session-${index}`,
    title: `Session ${index}`,
    startedAt: new Date(2027, 0, index + 1).toISOString(),
    percent,
  }));
  const onSelectPoint = jest.fn();
  render(
    <TrendCard
      title="Average"
      points={points}
      emptyMessage="No scores"
      onSelectPoint={onSelectPoint}
    />,
  );
  const chart = screen.queryByRole('button');
  if (chart) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  }
  return onSelectPoint;
}

function touchChart(eventName: string, locationX: number) {
  fireEvent(screen.getByRole('button'), eventName, {
    nativeEvent: { locationX },
  });
}

it('shows a dash and the empty message without points', () => {
  renderTrend([]);

  expect(screen.getByText('–')).toBeOnTheScreen();
  expect(screen.getByText('No scores')).toBeOnTheScreen();
});

it('speaks a single point', () => {
  renderTrend([72]);

  expect(
    screen.getByLabelText('Average, chart of 1 session: 72% on Jan 1'),
  ).toBeOnTheScreen();
});

it.each([
  ['a flat line at 0', [0, 0]],
  ['a full year', Array.from({ length: 180 }, (_, index) => index % 101)],
])('draws %s with finite coordinates', (_name, percents) => {
  renderTrend(percents);

  const paths = screen.UNSAFE_getAllByType(Path).map(path => path.props.d);

  expect(paths.join()).not.toMatch(/NaN|Infinity|undefined/);
});

it('names a decline', () => {
  renderTrend([80, 80, 80, 70, 70, 70]);

  expect(screen.getByText('Down 10 points')).toBeOnTheScreen();
});

it('selects the point at which a sliding touch ends', () => {
  const onSelectPoint = renderTrend([10, 20, 30]);

  touchChart('pressIn', 0);
  touchChart('pressMove', WIDTH / 2);
  fireEvent.press(screen.getByRole('button'));

  expect(onSelectPoint.mock.lastCall).toMatchObject([{ id: 'session-1' }]);
});
