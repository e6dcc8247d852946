import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing';
import { buildClassSession } from '../../../dev/testing/analyticsFixtures';
import {
  buildAssessment,
  buildPage,
} from '../../../dev/testing/assessmentFixtures';
import { buildClass } from '../../../dev/testing/classFixtures';
import { pressButton, pressTab } from '../../../dev/testing/interactions';

const DRAFT_NOTICE = /students will get the last saved version/;

function renderTeacher(responses = {}) {
  return renderApp({
    role: 'teacher',
    responses: {
      'GET /classes': { items: [buildClass()] },
      'GET /assessments': buildPage(buildAssessment()),
      'GET /assessments/{id}': buildAssessment(),
      ...responses,
    },
  });
}

async function openAssessment() {
  await pressTab('Library');
  await pressButton(/^Unit rates,/);
  await screen.findByText('Saved');
}

async function openSheetFromHome() {
  await pressTab('Classes');
  await pressButton('Start session in Period 3 Math');
}

it('warns that unsaved edits will not be in the session', async () => {
  await renderTeacher();
  await openAssessment();
  await userEvent.clear(screen.getByLabelText('Title'));
  await pressButton('Back');

  await openSheetFromHome();

  expect(await screen.findByText(DRAFT_NOTICE)).toBeOnTheScreen();
});

it('does not warn about an assessment that was opened without edits', async () => {
  await renderTeacher();
  await openAssessment();
  await pressButton('Back');

  await openSheetFromHome();

  await screen.findByRole('radio', { name: /^Unit rates/, checked: true });
  expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
});

it('says when the class already answered the chosen assessment', async () => {
  await renderTeacher({
    'GET /classes/{id}/sessions': buildPage(buildClassSession()),
  });

  await openSheetFromHome();

  expect(
    await screen.findByText(/^This class already answered it on/),
  ).toBeOnTheScreen();
});

it('offers no launch mode for a single question', async () => {
  await renderTeacher();

  await openSheetFromHome();

  await screen.findByRole('radio', { name: /1 question$/, checked: true });
  expect(screen.queryByRole('radio', { name: 'All at once' })).toBeNull();
});

it('opens a new assessment for a teacher who has none', async () => {
  await renderTeacher({ 'GET /assessments': buildPage() });
  await openSheetFromHome();

  await pressButton('Write your first assessment');

  expect(await screen.findByText('New assessment')).toBeOnTheScreen();
});

it('opens the class form for a teacher who has no class', async () => {
  await renderTeacher({ 'GET /classes': { items: [] } });
  await openAssessment();
  await pressButton('Start session');
  await screen.findByText(/^A session needs a class/);

  await pressButton('Add class');

  expect(await screen.findByLabelText('Class name')).toBeOnTheScreen();
});

it('says that the assessments will load once the device is back online', async () => {
  const { setOnline } = await renderTeacher();
  await screen.findByText('Period 3 Math');
  await setOnline(false);

  await openSheetFromHome();

  expect(
    await screen.findByText(/as soon as you.re back online/),
  ).toBeOnTheScreen();
});
