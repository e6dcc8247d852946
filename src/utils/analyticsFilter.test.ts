import { setRangeDate, toAnalyticsQuery } from './analyticsFilter';

const getLocalMidnight = (date: string) =>
  new Date(`${date}T00:00`).toISOString();

it('counts today as one of the 7 days', () => {
  const query = toAnalyticsQuery(
    { range: 'week' },
    new Date('2027-01-12T23:59'),
  );

  expect(query.from).toBe(getLocalMidnight('2027-01-06'));
});

it.each([
  ['2027-07-31T23:59', '2026-08-01'],
  ['2027-08-01T00:00', '2027-08-01'],
])('at %s, starts the school year on %s', (now, startDate) => {
  const query = toAnalyticsQuery({ range: 'schoolYear' }, new Date(now));

  expect(query.from).toBe(getLocalMidnight(startDate));
});

it('ends a custom range at the midnight after its last day', () => {
  const range = { startDate: '2027-03-14', endDate: '2027-03-14' };

  expect(toAnalyticsQuery({ range }, new Date())).toEqual({
    from: getLocalMidnight('2027-03-14'),
    to: getLocalMidnight('2027-03-15'),
  });
});

it('moves the end date along with a later start date', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-05' };

  expect(
    setRangeDate(range, 'startDate', new Date('2027-01-09T12:00')),
  ).toEqual({
    startDate: '2027-01-09',
    endDate: '2027-01-09',
  });
});
