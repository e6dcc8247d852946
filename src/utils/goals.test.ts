import { buildGoal, buildSkill } from '../../dev/testing/studentFixtures';
import {
  findSuggestedSkill,
  formatPercentBelow,
  getGoalState,
  getSuggestedTargetPct,
  parseTargetPct,
} from './goals';

describe('formatPercentBelow', () => {
  it.each([
    [55.4, '55%'],
    [79.4, '79%'],
    [79.5, '79.5%'],
    [79.96, '79.9%'],
    [80, '80%'],
    [80.4, '80%'],
  ])('formats %d against a target of 80 as %s', (percent, expected) => {
    expect(formatPercentBelow(percent, 80)).toBe(expected);
  });
});

describe('getGoalState', () => {
  const dueDate = '2027-02-05';

  it('is active until the due date ends in local time', () => {
    const now = new Date(2027, 1, 5, 23, 59);

    expect(getGoalState(buildGoal({ dueDate }), now)).toBe('active');
  });

  it('is past due on the next day', () => {
    const now = new Date(2027, 1, 6);

    expect(getGoalState(buildGoal({ dueDate }), now)).toBe('pastDue');
  });

  it('stays met after the due date', () => {
    const goal = buildGoal({ dueDate, isMet: true });

    expect(getGoalState(goal, new Date(2028, 0))).toBe('met');
  });
});

describe('findSuggestedSkill', () => {
  const weakest = buildSkill({ standardId: 'weakest', masteryPct: 40 });
  const stronger = buildSkill({ standardId: 'stronger', masteryPct: 70 });

  it('returns the weakest skill', () => {
    expect(findSuggestedSkill([stronger, weakest], [])).toBe(weakest);
  });

  it('skips a skill that has an unmet goal', () => {
    const goals = [buildGoal({ standardId: 'weakest' })];

    expect(findSuggestedSkill([stronger, weakest], goals)).toBe(stronger);
  });

  it.each([null, 100])('skips a skill whose mastery is %s', masteryPct => {
    const skills = [buildSkill({ masteryPct })];

    expect(findSuggestedSkill(skills, [])).toBeUndefined();
  });
});

it.each([
  [null, 80],
  [55, 65],
  [66.7, 80],
  [97, 100],
])('suggests for a mastery of %s a target of %d', (masteryPct, expected) => {
  expect(getSuggestedTargetPct(masteryPct)).toBe(expected);
});

describe('parseTargetPct', () => {
  it.each(['75', ' 75 ', '75%', '075'])('reads %j as 75', text => {
    expect(parseTargetPct(text)).toBe(75);
  });

  it.each(['', '0', '101', '7.5', '-5', '1e2'])('refuses %j', text => {
    expect(parseTargetPct(text)).toBeNull();
  });
});
