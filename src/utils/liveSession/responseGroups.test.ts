import {
  buildSessionQuestion,
  buildTile,
} from '../../../dev/testing/teacherSnapshotFixtures';
import {
  findCommonMistake,
  formatLetteredAnswer,
  getDistribution,
  getInterventionGroups,
  groupResponses,
} from './responseGroups';

const tiles = [
  buildTile('ava', 'correct', '25'),
  buildTile('ben', 'wrong', '10'),
  buildTile('eli', 'wrong', '50'),
  buildTile('kai', 'wrong', '50'),
  buildTile('zoe'),
];

it('groups equivalent answers under their most common spelling', () => {
  const groups = groupResponses([
    buildTile('ava', 'wrong', 'RATIO'),
    buildTile('ben', 'wrong', 'ratio'),
    buildTile('eli', 'wrong', 'ratio'),
  ]);

  expect(groups).toMatchObject([
    { answer: 'ratio', studentIds: ['ava', 'ben', 'eli'] },
  ]);
});

it('lists every choice in order, also those that nobody chose', () => {
  const rows = getDistribution(buildSessionQuestion(), [
    buildTile('ava', 'wrong', '50'),
  ]);

  expect(rows).toMatchObject([
    { answer: '10', state: 'wrong', studentIds: [] },
    { answer: '25', state: 'correct', studentIds: [] },
    { answer: '50', state: 'wrong', studentIds: ['ava'] },
  ]);
});

it('keeps a row for an accepted answer that nobody gives any more', () => {
  const question = buildSessionQuestion({
    type: 'text',
    correctAnswers: ['unit rate', 'Rate'],
    scoreOverrides: [
      { normalizedAnswer: 'rate', answer: 'Rate', isCorrect: true },
    ],
  });

  expect(getDistribution(question, [])).toMatchObject([
    { normalizedAnswer: 'rate', state: 'correct' },
  ]);
});

it('orders groups by wrong answers, then waiting, then correct', () => {
  expect(getInterventionGroups(tiles).map(group => group.studentIds)).toEqual([
    ['eli', 'kai'],
    ['ben'],
    ['zoe'],
    ['ava'],
  ]);
});

it('finds the wrong answer that the most students share', () => {
  expect(findCommonMistake(tiles).answer).toBe('50');
});

it('finds no common mistake when every wrong answer differs', () => {
  expect(findCommonMistake(tiles.slice(0, 3))).toBeUndefined();
});

it.each([
  [{}, '25', 'B · 25'],
  [{ choices: ['A', 'B'] }, 'B', 'B'],
  [{ type: 'tf' }, 'true', 'True'],
  [{ type: 'numeric' }, '3/4', '3/4'],
])('formats an answer to %j', (format, answer, expected) => {
  expect(formatLetteredAnswer(buildSessionQuestion(format), answer)).toBe(
    expected,
  );
});
