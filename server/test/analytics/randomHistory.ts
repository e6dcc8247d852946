import fc from 'fast-check';
import { storePendingTotals } from '../../src/modules/analytics/storedTotals.ts';
import { createAssessment, createTarget } from '../support/assessments.ts';
import { createClass, joinClass, removeStudent } from '../support/classes.ts';
import { CORRECT, WRONG } from '../support/history.ts';
import {
  closeQuestionRun,
  endSession,
  launchQuestion,
  overrideScore,
  repeatQuestion,
  startSession,
  submitResponse,
} from '../support/sessions.ts';

export const STUDENT_COUNT = 3;
const STANDARD_COUNT = 3;

function generatePerStudent<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.array(arbitrary, {
    minLength: STUDENT_COUNT,
    maxLength: STUDENT_COUNT,
  });
}

function generateRareBoolean() {
  return fc.constantFrom(false, false, false, false, true);
}

const questionArbitrary = fc.record({
  points: fc.integer({ min: 1, max: 7 }),
  tags: fc.subarray([...Array(STANDARD_COUNT).keys()], { minLength: 1 }),
  /** Each run's answers by student. No run: never launched. Two: repeated. */
  runs: fc.constantFrom(1, 1, 1, 2, 2, 0).chain(runCount =>
    fc.array(generatePerStudent(fc.constantFrom(CORRECT, WRONG, '30', null)), {
      minLength: runCount,
      maxLength: runCount,
    }),
  ),
  isOpenEnded: generateRareBoolean(),
  isExcluded: generateRareBoolean(),
  /** A regrade that marks WRONG as correct. */
  hasOverride: generateRareBoolean(),
});

export const historyArbitrary = fc.record({
  sessions: fc.array(
    fc.record({
      kind: fc.constantFrom('formative', 'summative'),
      showFeedback: fc.boolean(),
      /** Whether the regrades follow the session's end and the storing of its totals. */
      isRegradedLate: fc.boolean(),
      absences: generatePerStudent(generateRareBoolean()),
      questions: fc.array(questionArbitrary, { minLength: 1, maxLength: 4 }),
    }),
    { minLength: 2, maxLength: 4 },
  ),
  /** The index, across all sessions, of the question before which each student joins. */
  joinIndexes: generatePerStudent(fc.constantFrom(0, 0, 0, 1, 2, 5)),
  removals: generatePerStudent(generateRareBoolean()),
  lastSessionState: fc.constantFrom('ended', 'ended', 'live'),
});

/** Stores `history` through the API, and returns the class, its targets and its sessions. */
export async function storeHistory(server, teacher, students, history) {
  const schoolClass = await createClass(teacher);
  const targets = [];
  for (let index = 0; index < STANDARD_COUNT; index++) {
    targets.push(await createTarget(teacher));
  }
  const joinedStudents = new Set();
  let questionIndex = 0;

  async function joinStudentsUpTo(index: number) {
    server.clock.advance(1000);
    for (const [studentIndex, student] of students.entries()) {
      if (
        history.joinIndexes[studentIndex] <= index &&
        !joinedStudents.has(student)
      ) {
        await joinClass(student, schoolClass).expect(201);
        joinedStudents.add(student);
      }
    }
  }

  async function runQuestion(session, plan, position: number) {
    const question = plan.questions[position];
    let questionRun;
    for (const answers of question.runs) {
      questionRun = await (questionRun
        ? repeatQuestion(teacher, questionRun)
        : launchQuestion(teacher, session, position));
      for (const [index, student] of students.entries()) {
        if (
          answers[index] &&
          joinedStudents.has(student) &&
          !plan.absences[index]
        ) {
          await submitResponse(student, questionRun, answers[index]).expect(
            200,
          );
        }
      }
      await closeQuestionRun(teacher, questionRun);
    }
    if (!plan.isRegradedLate) {
      await regradeQuestion(session, plan, position);
    }
  }

  async function regradeQuestion(session, plan, position: number) {
    const question = plan.questions[position];
    const { id } = session.questions[position];
    if (question.runs.length === 0 || question.isOpenEnded) {
      return;
    }
    if (question.hasOverride) {
      await overrideScore(teacher, { id }, WRONG, true).expect(200);
    }
    if (question.isExcluded) {
      await teacher
        .patch(`/session-questions/${id}`, { isExcluded: true })
        .expect(200);
    }
  }

  const sessions = [];
  for (const plan of history.sessions) {
    const assessment = await createAssessment(teacher, {
      kind: plan.kind,
      questions: plan.questions.map(({ points, tags, isOpenEnded }) => ({
        points,
        standardIds: tags.map(tag => targets[tag].id),
        ...(isOpenEnded && { type: 'text', correct: null }),
      })),
    });
    const session = await startSession(teacher, schoolClass, {
      assessmentId: assessment.id,
      showFeedback: plan.showFeedback,
    });
    sessions.push(session);
    for (const position of plan.questions.keys()) {
      await joinStudentsUpTo(questionIndex++);
      await runQuestion(session, plan, position);
    }
    if (
      sessions.length < history.sessions.length ||
      history.lastSessionState === 'ended'
    ) {
      await endSession(teacher, session);
    }
    if (plan.isRegradedLate) {
      await storePendingTotals(server.db);
      for (const position of plan.questions.keys()) {
        await regradeQuestion(session, plan, position);
      }
    }
  }
  await joinStudentsUpTo(Infinity);
  for (const [index, student] of students.entries()) {
    if (history.removals[index]) {
      await removeStudent(teacher, schoolClass, student).expect(204);
    }
  }
  return { schoolClass, targets, sessions };
}
