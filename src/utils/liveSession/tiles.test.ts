import {
  buildTeacherRun,
  buildTeacherSnapshot,
  buildTile,
} from '../../../dev/testing/teacherSnapshotFixtures';
import { selectCountedTile, selectParticipation } from './tiles';

const firstRun = buildTeacherRun({
  state: 'closed',
  tiles: [buildTile('ava', 'wrong', '10'), buildTile('ben', 'correct', '25')],
});
const secondRun = buildTeacherRun({
  id: 'run-2',
  tiles: [buildTile('ava', 'correct', '25')],
});
const snapshot = buildTeacherSnapshot({ questionRuns: [firstRun, secondRun] });

it('counts the answer to the latest run', () => {
  expect(selectCountedTile(snapshot, 'question-1', 'ava').answer).toBe('25');
});

it('counts the earlier answer of a student who skipped the repeat', () => {
  expect(selectCountedTile(snapshot, 'question-1', 'ben').state).toBe(
    'correct',
  );
});

it('counts participation in open runs only', () => {
  expect(selectParticipation(snapshot)).toEqual({
    enrolledCount: 3,
    answeredCount: 1,
  });
});
