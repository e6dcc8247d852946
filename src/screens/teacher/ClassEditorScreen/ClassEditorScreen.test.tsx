import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import {
  buildClass,
  buildRosterStudent,
} from '../../../../dev/testing/classFixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  buildSessionHeader,
  buildTeacherSnapshot,
} from '../../../../dev/testing/teacherSnapshotFixtures';

async function renderClassEditor(responses = {}) {
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /classes': { items: [buildClass()] },
      'GET /classes/{id}': buildClass(),
      'GET /classes/{id}/students': { items: [buildRosterStudent()] },
      'DELETE /classes/{id}/students/{studentId}': () => undefined,
      ...responses,
    },
  });
  await pressButton(/^Period 3 Math/);
  return app;
}

it('shares an invitation with the code', async () => {
  const { device } = await renderClassEditor();

  await pressButton('Share');

  expect(device.state.sharedTexts).toEqual([expect.stringContaining('K7M2QX')]);
});

it('keeps the screen awake while the code is on the board', async () => {
  const { device } = await renderClassEditor();

  await pressButton('Show the class');

  await screen.findByText('1 student has joined');
  expect(device.state.isKeepAwakeActive).toBe(true);
});

it('opens the live session instead of starting another', async () => {
  await renderClassEditor({
    'GET /sessions/live': {
      items: [
        { ...buildSessionHeader(), questionCount: 1, participation: null },
      ],
    },
    'GET /sessions/{id}/teacher-snapshot': buildTeacherSnapshot(),
  });

  await pressButton('Open session');

  expect(await screen.findByText('What is 50% of 50?')).toBeOnTheScreen();
});

it('offers no reset code for a student who has not allowed it', async () => {
  await renderClassEditor();
  await pressButton(/^Maya Chen/);

  await pressButton(/^Help reset password/);

  await screen.findByText(/hasn’t allowed you to reset/);
  expect(screen.queryByRole('button', { name: 'Get a reset code' })).toBeNull();
});

it('offers a reset code as soon as the student allows it', async () => {
  const { server } = await renderClassEditor();
  await pressButton(/^Maya Chen/);
  await pressButton(/^Help reset password/);
  await screen.findByText(/hasn’t allowed you to reset/);
  server.respond({
    'GET /classes/{id}/students': {
      items: [buildRosterStudent({ isResetAllowed: true })],
    },
  });

  server.emit('classChanged', { classId: 'class-1' });

  expect(
    await screen.findByRole('button', { name: 'Get a reset code' }),
  ).toBeOnTheScreen();
});

it('keeps the code when a student is removed without the option', async () => {
  const { server } = await renderClassEditor();

  await pressButton('Remove Maya Chen');
  await pressButton('Remove');

  await screen.findByText('Removed Maya Chen');
  expect(server.getRequests('POST /classes/{id}/join-code')).toEqual([]);
});

it('does not remove the student when replacing the code fails', async () => {
  const { server } = await renderClassEditor({
    'POST /classes/{id}/join-code': createErrorResponse(500, 'internalError'),
  });
  await pressButton('Remove Maya Chen');
  await userEvent.press(await screen.findByRole('switch'));

  await pressButton('Remove');

  await screen.findByText(/went wrong on our side/);
  expect(
    server.getRequests('DELETE /classes/{id}/students/{studentId}'),
  ).toEqual([]);
});

it('explains why a class with a live session cannot be archived', async () => {
  await renderClassEditor({
    'POST /classes/{id}/archive': createErrorResponse(
      409,
      'archiveBlockedBySession',
    ),
  });
  await pressButton('Edit class');
  await pressButton('Archive class');
  await screen.findByText('Archive Period 3 Math?');

  await pressButton('Archive class');

  expect(await screen.findByText(/End the live session/)).toBeOnTheScreen();
});

it('offers no session in an archived class', async () => {
  await renderClassEditor({
    'GET /classes/{id}': buildClass({ archived: true }),
  });

  await screen.findByRole('button', { name: 'Restore class' });

  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});

it('keeps an edited name when the teacher declines to discard it', async () => {
  await renderClassEditor();
  await pressButton('Edit class');
  await pressButton('Name, period and subject');
  await userEvent.paste(await screen.findByLabelText('Class name'), 'Algebra');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Algebra');
});
