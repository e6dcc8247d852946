import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import {
  buildAssessment,
  buildPage,
  buildStandard,
} from '../../../../dev/testing/assessmentFixtures';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';

async function openLibrary(responses = {}) {
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /assessments': buildPage(buildAssessment()),
      ...responses,
    },
  });
  await pressTab('Library');
  return app;
}

it('requests the chosen format', async () => {
  const { server } = await openLibrary();

  await userEvent.press(await screen.findByRole('radio', { name: 'Quiz' }));

  await waitFor(() =>
    expect(server.getRequests('GET /assessments').at(-1)?.query).toEqual({
      format: 'quiz',
    }),
  );
});

it('marks an assessment that other teachers can see', async () => {
  await openLibrary({
    'GET /assessments': buildPage(buildAssessment({ shareScope: 'public' })),
  });

  expect(await screen.findByText('Shared with everyone')).toBeOnTheScreen();
});

it('duplicates an assessment under a new title', async () => {
  const { server } = await openLibrary({
    'POST /assessments/{id}/copy': buildAssessment(),
  });

  await pressButton('Options for Unit rates');
  await pressButton('Duplicate');

  await screen.findByText('A copy is in your library');
  expect(server.getRequests('POST /assessments/{id}/copy')).toMatchObject([
    { body: { title: 'Unit rates (copy)' } },
  ]);
});

it('explains why a live assessment cannot be deleted', async () => {
  await openLibrary({
    'DELETE /assessments/{id}': createErrorResponse(409, 'assessmentLive'),
  });

  await pressButton('Options for Unit rates');
  await pressButton('Delete');
  await screen.findByText('Delete “Unit rates”?');
  await pressButton('Delete');

  expect(await screen.findByText(/is in a live session/)).toBeOnTheScreen();
});

it('opens a starter with its questions', async () => {
  await openLibrary({ 'POST /assessments': buildAssessment() });

  await pressButton('New');
  await pressButton(/^3-2-1 reflection/);

  expect(
    await screen.findByText('What are 3 things you learned today?'),
  ).toBeOnTheScreen();
});

it('leads to the standards catalog', async () => {
  await openLibrary({ 'GET /standards': buildPage(buildStandard()) });

  await pressButton('Standards and targets');

  expect(await screen.findByText('Understanding unit rates')).toBeOnTheScreen();
});
