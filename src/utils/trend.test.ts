import { getMovingAverages, summarizeTrend, toTrendPoints } from './trend';

function buildPoints(...percents: (number | null)[]) {
  const sessions = percents.map(percent => ({
    id: '',
    title: '',
    startedAt: '',
    percent,
  }));
  return toTrendPoints(sessions, session => session.percent);
}

it('has no mean without points', () => {
  expect(summarizeTrend([]).meanPct).toBeNull();
});

it('averages a score of 0, but not a session without a score', () => {
  expect(summarizeTrend(buildPoints(0, null, 100)).meanPct).toBe(50);
});

it('has no change below 6 points', () => {
  expect(summarizeTrend(buildPoints(10, 20, 30, 40, 50)).changePct).toBeNull();
});

it('subtracts the mean of the first 3 points from that of the last 3', () => {
  const points = buildPoints(10, 20, 30, 100, 40, 50, 60);

  expect(summarizeTrend(points).changePct).toBe(30);
});

it('averages each point with its neighbours, which are fewer at the ends', () => {
  expect(getMovingAverages(buildPoints(0, 60, 30, 90), 1)).toEqual([
    30, 30, 60, 60,
  ]);
});
