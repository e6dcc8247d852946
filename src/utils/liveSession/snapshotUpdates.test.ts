import {
  buildResponseEvent,
  buildSessionQuestion,
  buildTeacherRun,
  buildTeacherSnapshot,
  buildTile,
  sessionStudents,
} from '../../../dev/testing/teacherSnapshotFixtures';
import {
  applyPresence,
  applyQuestionRuns,
  applyResponse,
  applySessionEnd,
  hasMissingResponses,
  mergeSnapshots,
} from './snapshotUpdates';

const EARLIER = '2026-09-03T14:59:59.000Z';
const LATER = '2026-09-03T15:00:01.000Z';
const firstAnswer = buildTile('ava', 'wrong', '10', 1);
const secondAnswer = buildTile('ava', 'correct', '25', 2);
const emptySnapshot = buildTeacherSnapshot();
const closedRun = buildTeacherRun({ state: 'closed', closedAt: LATER });
const repeatRun = buildTeacherRun({
  id: 'run-2',
  runNumber: 2,
  openedAt: LATER,
});

function buildSnapshotWithTile(tile) {
  return buildTeacherSnapshot({
    questionRuns: [buildTeacherRun({ tiles: [tile] })],
  });
}

describe('applyResponse', () => {
  it('replaces a tile with a higher revision', () => {
    const result = applyResponse(
      buildSnapshotWithTile(firstAnswer),
      buildResponseEvent(secondAnswer),
    );

    expect(result.questionRuns[0].tiles[0]).toEqual(secondAnswer);
  });

  it.each([
    ['late', firstAnswer],
    ['repeated', secondAnswer],
  ])('ignores a %s event', (_, tile) => {
    const snapshot = buildSnapshotWithTile(secondAnswer);

    expect(applyResponse(snapshot, buildResponseEvent(tile))).toBe(snapshot);
  });

  it('keeps the identity of the other tiles', () => {
    const result = applyResponse(
      emptySnapshot,
      buildResponseEvent(firstAnswer),
    );

    expect(result.questionRuns[0].tiles[1]).toBe(
      emptySnapshot.questionRuns[0].tiles[1],
    );
  });

  it('returns null for an unknown run', () => {
    const event = buildResponseEvent(firstAnswer, { questionRunId: 'run-9' });

    expect(applyResponse(emptySnapshot, event)).toBeNull();
  });

  it('returns null for an unknown student', () => {
    const event = buildResponseEvent(buildTile('zoe', 'correct', '25'));

    expect(applyResponse(emptySnapshot, event)).toBeNull();
  });
});

describe('hasMissingResponses', () => {
  it.each([
    [2, true],
    [1, false],
    [0, false],
  ])(
    'with one answered tile and a count of %i is %s',
    (answeredCount, expected) => {
      const event = buildResponseEvent(firstAnswer, { answeredCount });

      expect(
        hasMissingResponses(buildSnapshotWithTile(firstAnswer), event),
      ).toBe(expected);
    },
  );
});

describe('applyQuestionRuns', () => {
  it('adds a new run with a waiting tile per student', () => {
    const result = applyQuestionRuns(emptySnapshot, [repeatRun]);

    expect(result.questionRuns[1].tiles).toEqual(
      ['ava', 'ben', 'eli'].map(id => buildTile(id)),
    );
  });

  it('keeps the answers of a run that closes', () => {
    const result = applyQuestionRuns(buildSnapshotWithTile(firstAnswer), [
      closedRun,
    ]);

    expect(result.questionRuns).toMatchObject([
      { state: 'closed', tiles: [firstAnswer, {}, {}] },
    ]);
  });

  it('keeps a run closed when its opening arrives late', () => {
    const snapshot = buildTeacherSnapshot({ questionRuns: [closedRun] });

    const result = applyQuestionRuns(snapshot, [buildTeacherRun()]);

    expect(result.questionRuns[0].state).toBe('closed');
  });

  it('orders runs by opening time, not by arrival', () => {
    const snapshot = buildTeacherSnapshot({ questionRuns: [repeatRun] });

    const result = applyQuestionRuns(snapshot, [closedRun]);

    expect(result.questionRuns.map(run => run.id)).toEqual(['run-1', 'run-2']);
  });

  it('closes a run whose opening arrives after the session ended', () => {
    const result = applyQuestionRuns(applySessionEnd(emptySnapshot), [
      repeatRun,
    ]);

    expect(result.questionRuns[1].state).toBe('closed');
  });

  it('returns null for an unknown question', () => {
    const run = buildTeacherRun({ id: 'run-2', questionId: 'question-9' });

    expect(applyQuestionRuns(emptySnapshot, [run])).toBeNull();
  });
});

describe('applyPresence', () => {
  it('marks only the listed students connected', () => {
    const result = applyPresence(emptySnapshot, {
      connectedStudentIds: ['ben'],
      serverTime: LATER,
    });

    expect(result.students.map(student => student.isConnected)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('ignores a list that is older than the snapshot', () => {
    const presence = { connectedStudentIds: [], serverTime: EARLIER };

    expect(applyPresence(emptySnapshot, presence)).toBe(emptySnapshot);
  });
});

describe('mergeSnapshots', () => {
  it.each([
    ['cached', secondAnswer, firstAnswer],
    ['fetched', firstAnswer, secondAnswer],
  ])(
    'keeps the higher revision when it is the %s one',
    (_, cachedTile, fetchedTile) => {
      const result = mergeSnapshots(
        buildSnapshotWithTile(cachedTile),
        buildSnapshotWithTile(fetchedTile),
      );

      expect(result.questionRuns[0].tiles[0]).toEqual(secondAnswer);
    },
  );

  it('drops the tile of a student whom the fetched snapshot lacks', () => {
    const fetched = buildTeacherSnapshot({
      students: sessionStudents.slice(1),
      questionRuns: [],
    });

    const result = mergeSnapshots(buildSnapshotWithTile(firstAnswer), fetched);

    expect(result.questionRuns[0].tiles.map(tile => tile.studentId)).toEqual([
      'ben',
      'eli',
    ]);
  });

  it('keeps a question that was asked while the request was in flight', () => {
    const question = buildSessionQuestion({ id: 'question-2', position: 1 });
    const cached = buildTeacherSnapshot({
      questions: [buildSessionQuestion(), question],
      questionRuns: [closedRun, { ...repeatRun, questionId: question.id }],
    });

    expect(mergeSnapshots(cached, emptySnapshot)).toMatchObject({
      questions: [{}, question],
      questionRuns: [{ state: 'closed' }, { id: 'run-2', state: 'open' }],
    });
  });

  it('takes a regraded question from the fetched snapshot', () => {
    const questions = [buildSessionQuestion({ isExcluded: true })];

    const result = mergeSnapshots(
      emptySnapshot,
      buildTeacherSnapshot({ questions }),
    );

    expect(result.questions).toEqual(questions);
  });

  it('keeps presence that is newer than the fetched snapshot', () => {
    const cached = applyPresence(emptySnapshot, {
      connectedStudentIds: [],
      serverTime: LATER,
    });

    expect(mergeSnapshots(cached, emptySnapshot).students[0].isConnected).toBe(
      false,
    );
  });

  it('keeps an ended session ended', () => {
    const result = mergeSnapshots(
      applySessionEnd(emptySnapshot),
      emptySnapshot,
    );

    expect(result.session.state).toBe('ended');
  });
});
