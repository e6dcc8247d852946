import { screen } from '@testing-library/react-native';
import type { FakeResponses } from '../fakes/endpoints';
import { buildClass } from './classFixtures';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { buildTeacherSnapshot } from './teacherSnapshotFixtures';

export const SNAPSHOT_ENDPOINT = 'GET /sessions/{id}/teacher-snapshot';

/** Opens the teacher's live screen from the Home banner. */
export async function renderLiveSession(
  snapshotOverrides = {},
  responses: FakeResponses = {},
) {
  const snapshot = buildTeacherSnapshot(snapshotOverrides);
  const liveSession = {
    ...snapshot.session,
    questionCount: snapshot.questions.length,
    participation: null,
  };
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /classes': { items: [buildClass()] },
      'GET /sessions/live': { items: [liveSession] },
      [SNAPSHOT_ENDPOINT]: snapshot,
      ...responses,
    },
  });
  await pressButton(/^Open live session/);
  await screen.findByRole('button', { name: 'Presentation view' });
  return {
    ...app,
    /** Changes what the next fetch returns. */
    setSnapshot: (overrides: object) =>
      app.server.respond({
        [SNAPSHOT_ENDPOINT]: { ...snapshot, ...overrides },
      }),
  };
}
