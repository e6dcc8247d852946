import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import { buildClass } from '../../../../dev/testing/classFixtures';
import { pressButton } from '../../../../dev/testing/interactions';

function renderHome(classes, responses = {}) {
  return renderApp({
    role: 'teacher',
    responses: { 'GET /classes': { items: classes }, ...responses },
  });
}

async function typeClassName(name) {
  await pressButton('Add class');
  await userEvent.paste(await screen.findByLabelText('Class name'), name);
}

it('shows how many students are flagged', async () => {
  await renderHome([buildClass({ flaggedStudentCount: 2, openFlagCount: 3 })]);

  expect(await screen.findByText('2 flagged')).toBeOnTheScreen();
});

it.each([
  ['3', 'Period 3 · 1 student'],
  ['Block A', 'Block A · 1 student'],
  [null, '1 student'],
])('describes period %j as %j', async (period, expectedText) => {
  await renderHome([buildClass({ period })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps archived classes collapsed', async () => {
  await renderHome([buildClass({ archived: true })]);

  await screen.findByRole('button', { name: '1 archived class' });

  expect(screen.queryByText('Period 3 Math')).toBeNull();
});

it('shows the limit of a name that is too long', async () => {
  await renderHome([]);

  await typeClassName('x'.repeat(61));

  expect(
    await screen.findByText('Use 60 characters or fewer'),
  ).toBeOnTheScreen();
});

it('keeps the typed name after a failed save', async () => {
  await renderHome([], {
    'POST /classes': createErrorResponse(500, 'internalError'),
  });
  await typeClassName('Biology');
  await userEvent.press(screen.getByRole('radio', { name: 'Science' }));

  await pressButton('Create class');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Biology');
});

it('keeps the typed name when the teacher declines to discard it', async () => {
  await renderHome([]);
  await typeClassName('Biology');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Class name')).toHaveDisplayValue(
    'Biology',
  );
});

it('opens an empty form after a discard', async () => {
  await renderHome([]);
  await typeClassName('Biology');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add class');

  expect(await screen.findByLabelText('Class name')).toHaveDisplayValue('');
});
