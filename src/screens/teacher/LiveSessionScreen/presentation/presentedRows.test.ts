import {
  buildSessionQuestion,
  buildTile,
} from '../../../../../dev/testing/teacherSnapshotFixtures';
import { getPresentedRows } from './presentedRows';

it('pools typed answers that only one student gave', () => {
  const rows = getPresentedRows(buildSessionQuestion({ type: 'text' }), [
    buildTile('ava', 'wrong', 'ratio'),
    buildTile('ben', 'wrong', 'ratio'),
    buildTile('eli', 'wrong', 'Eli has no idea'),
  ]);

  expect(rows).toMatchObject([
    { answer: 'ratio', count: 2 },
    { answer: null, count: 1 },
  ]);
});
