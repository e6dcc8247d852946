import {
  buildSessionHeader,
  buildSessionQuestion,
  buildTeacherRun,
  buildTeacherSnapshot,
} from '../../../../dev/testing/teacherSnapshotFixtures';
import { getSessionActions } from './sessionActions';

const questions = [
  buildSessionQuestion(),
  buildSessionQuestion({ id: 'question-2', position: 1 }),
];

/** `runStates` has one entry per launched question. The first question is on screen. */
function getActionNames(runStates, sessionFields = {}) {
  const questionRuns = runStates.map((state, index) =>
    buildTeacherRun({
      id: `run-${index}`,
      questionId: questions[index].id,
      state,
    }),
  );
  const outline = buildTeacherSnapshot({
    session: buildSessionHeader(sessionFields),
    questions,
    questionRuns,
  });
  const view = { outline, question: questions[0], run: questionRuns[0] };
  const { secondary, primary } = getSessionActions(outline, view);
  return [secondary?.name, primary.name];
}

it.each([
  [[], [undefined, 'launch']],
  [['open'], ['close', 'launchNext']],
  [['closed'], ['repeat', 'launchNext']],
  [
    ['closed', 'open'],
    ['repeat', 'showOpen'],
  ],
  [
    ['closed', 'closed'],
    ['repeat', 'showResults'],
  ],
])('in a sequential session with runs %j offers %j', (runStates, expected) => {
  expect(getActionNames(runStates)).toEqual(expected);
});

it.each([
  [[], [undefined, 'launchAll']],
  [
    ['open', 'open'],
    ['close', 'closeAll'],
  ],
  [
    ['open', 'closed'],
    ['close', 'showResults'],
  ],
])('in a concurrent session with runs %j offers %j', (runStates, expected) => {
  expect(getActionNames(runStates, { launchMode: 'concurrent' })).toEqual(
    expected,
  );
});

it('offers another ad hoc question in a session without an assessment', () => {
  expect(getActionNames(['closed', 'closed'], { format: null })).toEqual([
    'repeat',
    'askAdHoc',
  ]);
});

it('offers only the results once the session has ended', () => {
  expect(getActionNames(['closed'], { state: 'ended' })).toEqual([
    undefined,
    'showResults',
  ]);
});
