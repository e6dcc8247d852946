import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/testing';
import {
  renderLiveSession,
  SNAPSHOT_ENDPOINT,
} from '../../../../dev/testing/renderLiveSession';
import { setWindowSize } from '../../../../dev/testing/setWindowSize';
import {
  buildFlag,
  buildResponseEvent,
  buildTeacherRun,
  buildTeacherSnapshot,
  buildTile,
  sessionStudents,
} from '../../../../dev/testing/teacherSnapshotFixtures';
import * as gridLayout from './grid/gridLayout';
import * as tileAppearance from './grid/tileAppearance';

const avaCorrect = buildTile('ava', 'correct', '25');
const benWrong = buildTile('ben', 'wrong', '50');
const sessionEvent = { sessionId: 'session-1', classId: 'class-1' };

function findTile(name) {
  return screen.findByRole('button', { name });
}

beforeEach(() => setWindowSize());
afterEach(() => jest.restoreAllMocks());

it('re-renders one tile and the totals for an answer, and not the grid', async () => {
  const { server } = await renderLiveSession();
  server.emit('responseReceived', buildResponseEvent(benWrong));
  await findTile('Ben Carter, Wrong, C · 50');
  // Each is called once per render: of a tile, and of the grid.
  const tileRenders = jest.spyOn(tileAppearance, 'getTileAppearance');
  const gridRenders = jest.spyOn(gridLayout, 'getGridLayout');

  server.emit('responseReceived', buildResponseEvent(avaCorrect));

  await findTile('Ava Patel, Correct');
  await screen.findByText('50% correct');
  await screen.findByText('67% answered · 2/3');
  expect(tileRenders).toHaveBeenCalledTimes(1);
  expect(gridRenders).not.toHaveBeenCalled();
});

it('keeps an answer that arrives while an older snapshot is in flight', async () => {
  const { server } = await renderLiveSession();
  let sendSnapshot;
  server.respond({
    [SNAPSHOT_ENDPOINT]: () => new Promise(resolve => (sendSnapshot = resolve)),
  });
  server.emit('sessionUpdated', sessionEvent);
  await waitFor(() => expect(sendSnapshot).toBeDefined());
  server.emit('responseReceived', buildResponseEvent(avaCorrect));
  await findTile('Ava Patel, Correct');

  sendSnapshot(
    buildTeacherSnapshot({
      questionRuns: [buildTeacherRun({ tiles: [benWrong] })],
    }),
  );

  await findTile('Ben Carter, Wrong, C · 50');
  expect(await findTile('Ava Patel, Correct')).toBeOnTheScreen();
});

it('refetches when a count shows that an event was lost', async () => {
  const { server, setSnapshot } = await renderLiveSession();
  server.emit('responseReceived', buildResponseEvent(avaCorrect));
  await findTile('Ava Patel, Correct');
  setSnapshot({
    questionRuns: [buildTeacherRun({ tiles: [avaCorrect, benWrong] })],
  });

  server.emit(
    'responseReceived',
    buildResponseEvent(avaCorrect, { answeredCount: 2 }),
  );

  expect(await findTile('Ben Carter, Wrong, C · 50')).toBeOnTheScreen();
});

it('refetches for an answer from a student whom it does not know yet', async () => {
  const { server, setSnapshot } = await renderLiveSession();
  const tile = buildTile('zoe', 'correct', '25');
  const run = buildTeacherRun();
  setSnapshot({
    students: [
      ...sessionStudents,
      { id: 'zoe', displayName: 'Zoe Ito', isConnected: true },
    ],
    questionRuns: [{ ...run, tiles: [...run.tiles, tile] }],
  });

  server.emit('responseReceived', buildResponseEvent(tile));

  expect(await findTile('Zoe Ito, Correct')).toBeOnTheScreen();
});

it('ignores the events of another session', async () => {
  const { server } = await renderLiveSession();

  server.emit('sessionEnded', { ...sessionEvent, sessionId: 'session-2' });
  server.emit('responseReceived', buildResponseEvent(avaCorrect));

  await findTile('Ava Patel, Correct');
  expect(screen.queryByText('This session has ended')).toBeNull();
});

it('shows "Reconnecting…" until a failing snapshot request succeeds', async () => {
  const { server, setSnapshot } = await renderLiveSession();
  server.respond({
    [SNAPSHOT_ENDPOINT]: createErrorResponse(500, 'internalError'),
  });
  server.emit('sessionUpdated', sessionEvent);
  await screen.findByText('Reconnecting…');

  setSnapshot({ questionRuns: [buildTeacherRun({ tiles: [avaCorrect] })] });

  await findTile('Ava Patel, Correct');
  expect(screen.queryByText('Reconnecting…')).toBeNull();
});

it('shows who is connected before the first launch', async () => {
  const { server } = await renderLiveSession({ questionRuns: [] });

  server.emit('presenceChanged', {
    sessionId: 'session-1',
    connectedStudentIds: ['ava', 'ben'],
    serverTime: '2026-09-03T15:00:01.000Z',
  });

  expect(await screen.findByText('2 of 3 here')).toBeOnTheScreen();
  expect(await findTile('Eli Rosen, Not connected')).toBeOnTheScreen();
});

it('marks a tile for a flag from another device', async () => {
  const { server, setSnapshot } = await renderLiveSession();
  const flag = buildFlag();
  setSnapshot({ flags: [flag] });

  server.emit('flagCreated', { flag });

  expect(await findTile('Ava Patel, Waiting, Flagged')).toBeOnTheScreen();
});

it('offers the results when the session ends elsewhere', async () => {
  const { server } = await renderLiveSession();

  server.emit('sessionEnded', sessionEvent);

  await screen.findByText('This session has ended');
  expect(screen.getByRole('button', { name: 'See results' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'End session' })).toBeNull();
});

it('times the question by the server clock, whatever the device clock says', async () => {
  await renderLiveSession({ serverTime: '2026-09-03T16:02:00.500Z' });

  expect(await screen.findByText(/^Open · 1:0\d:\d\d$/)).toBeOnTheScreen();
});
