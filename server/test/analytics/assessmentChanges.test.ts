import { expect, it } from 'vitest';
import { buildAssessmentRequest } from '../support/assessments.ts';
import {
  CORRECT,
  createClassOf,
  getAnalytics,
  getProfile,
  getProgress,
  getResults,
  getStandardAnalytics,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getAllFigures(fixture, session) {
  const results = await getResults(fixture, session);
  return {
    results: {
      ...results,
      session: { ...results.session, assessmentId: null },
    },
    analytics: await getAnalytics(fixture),
    standard: await getStandardAnalytics(fixture, fixture.target),
    profile: await getProfile(fixture, fixture.student),
    progress: await getProgress(fixture.student),
  };
}

async function createPastSession() {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [
    [CORRECT, CORRECT, WRONG, UNANSWERED],
  ]);
  return { fixture, session, before: await getAllFigures(fixture, session) };
}

it('changes no past result when the assessment is edited', async () => {
  const { fixture, session, before } = await createPastSession();
  const { id, updatedAt } = session.assessment;
  const request = await buildAssessmentRequest(fixture.teacher, {
    title: 'Rewritten',
    kind: 'summative',
    questions: [{ prompt: 'Another prompt', correct: WRONG, points: 9 }],
  });

  await fixture.teacher
    .put(`/assessments/${id}`, { ...request, updatedAt })
    .expect(200);

  expect(await getAllFigures(fixture, session)).toEqual(before);
});

it('changes no past result when the assessment is deleted', async () => {
  const { fixture, session, before } = await createPastSession();

  await fixture.teacher
    .delete(`/assessments/${session.assessment.id}`)
    .expect(204);

  expect(await getAllFigures(fixture, session)).toEqual(before);
});
