import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/interactions';
import { buildStudentClass } from '../../../../dev/testing/studentFixtures';
import type { Schemas } from '../../../services/api';

function renderHome(items: Schemas['StudentClass'][] = []) {
  return renderApp({
    role: 'student',
    responses: {
      'GET /classes': { items },
      'GET /sessions/live': { items: [] },
    },
  });
}

async function submitJoinCode() {
  await userEvent.paste(await screen.findByLabelText('Join class'), 'K7M2QX');
  await pressButton('Join');
}

it('asks for a code when the student has no class', async () => {
  await renderHome();

  expect(
    await screen.findByText('Enter a code from your teacher'),
  ).toBeOnTheScreen();
});

it('speaks the average that a class ring shows', async () => {
  await renderHome([buildStudentClass({ averagePct: 81.6 })]);

  expect(
    await screen.findByRole('button', {
      name: 'Period 3 Math, Ms. Alvarez, my average is 82%',
    }),
  ).toBeOnTheScreen();
});

it('keeps a wrong code in the field beside its error', async () => {
  const { server } = await renderHome();
  server.respond({
    'POST /classes/join': createErrorResponse(404, 'unknownJoinCode'),
  });

  await submitJoinCode();

  await screen.findByText('No class with that code');
  expect(screen.getByLabelText('Join class')).toHaveDisplayValue('K7M2QX');
});

it('asks about password resets right after joining', async () => {
  const { server } = await renderHome();
  server.respond({ 'POST /classes/join': buildStudentClass() });

  await submitJoinCode();

  expect(await screen.findByText(/^Can Ms. Alvarez help/)).toBeOnTheScreen();
});
