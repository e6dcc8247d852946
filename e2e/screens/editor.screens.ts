import {
  capture,
  createTeacher,
  failRequests,
  test,
  type Account,
} from '../harness';
import { buildQuestion, createAssessment } from '../support/assessments';
import { createEditorDriver, findStandardId } from '../support/editor';
import { closeSheet } from '../support/interactions';
import { captureQueryStates } from '../support/queryStates';

const QUESTIONS = [
  {
    type: 'mc',
    prompt: 'Which ratio is equivalent to 2:3?',
    choices: ['3:2', '4:6', '4:5'],
    correct: '4:6',
  },
  {
    type: 'numeric',
    prompt: 'A car travels 150 miles on 6 gallons. What is the unit rate?',
  },
  {
    type: 'text',
    prompt: 'What do we call a rate with a denominator of 1?',
    correct: 'unit rate',
    acceptedAnswers: ['a unit rate'],
  },
  { type: 'tf', prompt: '5:1 and 1:5 are the same ratio.', correct: 'false' },
];

async function createUnitRates(teacher: Account) {
  const standardIds = [await findStandardId(teacher, '6.RP.A.2')];
  const questions = QUESTIONS.map(question =>
    buildQuestion({ ...question, standardIds }),
  );
  return createAssessment(teacher, { title: 'Unit rates', questions });
}

test('editor', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createUnitRates(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await capture(page, 'editor');

  await editor.getQuestion(1).click();
  for (const question of QUESTIONS) {
    await capture(page, `question-${question.type}`);
    await editor.pressButton(
      question.type === 'tf' ? 'done' : 'editor:nextQuestion',
    );
  }

  await editor.pressButton('editor:menu');
  await editor.pressButton('editor:preview.title');
  await editor.pressButton('editor:preview.showAnswer');
  await capture(page, 'editor-preview');
  await editor.pressButton('editor:preview.next');
  await capture(page, 'editor-preview-numeric');
});

test('new assessment', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createTeacher());
  const editor = createEditorDriver(page, t);
  await editor.openNewAssessment();
  await editor.getField('editor:titleLabel').waitFor();
  await capture(page, 'editor-new');

  await editor.pressButton('editor:addQuestion');
  await capture(page, 'question-new');
  await editor
    .getField('editor:prompt')
    .fill('Which ratio is equivalent to 2:3?');
  await editor.pressButton('done');
  await capture(page, 'question-errors');

  await editor.pressButton('standards:addTag');
  await editor.getField('standards:search').fill('ratio');
  await page.getByRole('checkbox', { name: '6.RP.A.1' }).click();
  await capture(page, 'standard-picker');

  await editor.pressButton('standards:doneWithCount', { count: 1 });
  await editor.pressButton('back');
  await editor.getQuestion(1).waitFor();
  await capture(page, 'editor-draft');
  await editor.pressButton('back');
  await capture(page, 'library-draft');
});

test('editor that cannot save', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  const assessment = await createUnitRates(teacher);
  const { page, goOffline, goOnline } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  const restoreRequests = await failRequests(page, 'PUT /assessments/*');
  await editor.getField('editor:titleLabel').fill('Unit rates, day 2');
  await editor.waitForStatus('draft');
  await capture(page, 'editor-save-failed');

  await goOffline();
  await capture(page, 'editor-offline');

  await teacher.api.put(`/assessments/${assessment.id}`, {
    ...assessment,
    questions: assessment.questions.slice(1),
  });
  await restoreRequests();
  await goOnline();
  await page.getByText(t('editor:conflict.keepLocal')).waitFor();
  await capture(page, 'editor-conflict');
});

test('editor of a deleted assessment', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  const assessment = await createUnitRates(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await teacher.api.delete(`/assessments/${assessment.id}`);
  await editor.getField('editor:titleLabel').fill('Unit rates, day 2');
  await page.getByText(t('editor:deleted.keep')).waitFor();
  await capture(page, 'editor-deleted');

  await closeSheet(page);
  await capture(page, 'editor-deleted-postponed');
});

test('editor that cannot load', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createUnitRates(teacher);
  const device = await openDevice(teacher);
  const editor = createEditorDriver(device.page, t);
  await editor.openLibrary();
  await captureQueryStates(device, t, {
    name: 'editor-uncached',
    endpoint: 'GET /assessments/*',
    openScreen: () => editor.getCard('Unit rates').click(),
  });
});

test('start sheet before a first class, and with a draft', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createUnitRates(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await editor.pressButton('startSession');
  await page.getByText(t('live:start.noClasses')).waitFor();
  await capture(page, 'start-without-class');

  await editor.pressButton('classes:addClass');
  await editor.getField('classes:form.name').fill('Period 3 Math');
  await editor.selectRadio('classes:subjects.math');
  await editor.pressButton('classes:form.create');
  await editor.getField('classes:form.name').waitFor({ state: 'hidden' });
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await editor.getField('editor:titleLabel').fill('');
  await editor.pressButton('back');
  await page.getByRole('tab', { name: t('tabs.classes') }).click();
  await editor.pressButton('classes:home.startSessionIn', {
    name: 'Period 3 Math',
  });
  await page.getByText(t('live:start.unsavedDraft')).waitFor();
  await capture(page, 'start-with-draft');
});
