import { createTeacher, expect, test, type Account } from './harness';
import { createClass } from './support/classes';
import { createEditorDriver, createTaggedAssessment } from './support/editor';

async function getOnlyAssessment(teacher: Account) {
  const { items } = await teacher.api.get('/assessments');
  expect(items).toHaveLength(1);
  return teacher.api.get(`/assessments/${items[0].id}`);
}

async function listPrompts(teacher: Account) {
  const { questions } = await getOnlyAssessment(teacher);
  return questions.map((question: { prompt: string }) => question.prompt);
}

test('a teacher writes all four question types and tags only the first', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  async function addQuestion(type: string, prompt: string) {
    await editor.pressButton('editor:addAnother');
    await editor.selectRadio(`questionTypes.${type}`);
    await editor.getField('editor:prompt').fill(prompt);
  }

  await editor.openNewAssessment();
  await editor.getField('editor:titleLabel').fill('Unit rates');
  await editor.pressButton('editor:addQuestion');
  await editor.getField('editor:prompt').fill('Which is a unit rate?');
  await editor
    .getField('editor:choice', { letter: 'A' })
    .fill('6 miles in 2 hours');
  await editor
    .getField('editor:choice', { letter: 'B' })
    .fill('3 miles per hour');
  await editor.selectRadio('editor:markCorrect', { letter: 'B' });
  await editor.addTag('6rp2', '6.RP.A.2');
  await addQuestion('tf', 'Is 2:3 the same as 3:2?');
  await editor.selectRadio('booleans.false');
  await addQuestion('numeric', 'What is 229 miles on 5 gallons?');
  await editor.getField('editor:correctAnswer').fill('45.8');
  await editor.getField('editor:tolerance').fill('0,2');
  await addQuestion('text', 'Name a rate with a denominator of 1.');
  await editor.getField('editor:correctAnswer').fill('unit rate');
  await editor.pressButton('editor:addAcceptedAnswer');
  await editor
    .getField('editor:acceptedAnswer', { number: 1 })
    .fill('a unit rate');
  await editor.pressButton('done');
  await editor.waitForStatus('saved');

  const { standards, questions } = await getOnlyAssessment(teacher);
  const standardIds = [standards[0].id];
  expect(standards).toMatchObject([{ code: '6.RP.A.2' }]);
  expect(questions).toMatchObject([
    {
      type: 'mc',
      choices: ['6 miles in 2 hours', '3 miles per hour'],
      correct: '3 miles per hour',
      standardIds,
    },
    { type: 'tf', correct: 'false', standardIds },
    { type: 'numeric', correct: '45.8', tolerance: 0.2, standardIds },
    {
      type: 'text',
      correct: 'unit rate',
      acceptedAnswers: ['a unit rate'],
      standardIds,
    },
  ]);
});

test('dragging a question by its handle reorders it', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher, ['First', 'Second', 'Third']);
  const device = await openDevice(teacher);
  const { page } = device;
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  const getHandle = (number: number) =>
    page.getByRole('button', { name: t('editor:questionMenu', { number }) });
  const target = await getHandle(3).boundingBox();

  await getHandle(1).hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await device.getState()).hapticTypes)
    .toContain('selection');
  await page.mouse.move(
    target!.x + target!.width / 2,
    target!.y + target!.height,
    { steps: 30 },
  );
  await page.mouse.up();

  await expect
    .poll(() => listPrompts(teacher))
    .toEqual(['Second', 'Third', 'First']);
});

test('removing a choice keeps the mark on the correct one', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher);
  const editor = createEditorDriver((await openDevice(teacher)).page, t);
  await editor.openAssessment('Unit rates');
  await editor.getQuestion(1).click();

  await editor.pressButton('editor:removeChoice', { letter: 'A' });

  await expect
    .poll(async () => (await getOnlyAssessment(teacher)).questions)
    .toMatchObject([{ choices: ['25', '50', '100'], correct: '25' }]);
});

test('a target created in the picker tags the question', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await editor.getQuestion(1).click();

  await editor.pressButton('standards:addTag');
  await page.getByRole('tab', { name: t('standards:tabs.targets') }).click();
  await editor.pressButton('standards:target.new');
  await editor.getField('standards:target.code').fill('LT 1');
  await editor
    .getField('standards:target.description')
    .fill('I can compare prices');
  await editor.pressButton('save');

  await expect
    .poll(async () => (await getOnlyAssessment(teacher)).standards)
    .toMatchObject([{ code: '6.RP.A.2' }, { code: 'LT 1' }]);
});

test('deleting from the editor returns to a library without the assessment', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');

  await editor.pressButton('editor:menu');
  await editor.pressButton('delete');
  await page.getByText(t('assessments:delete.message')).waitFor();
  await editor.pressButton('delete');

  await expect(page.getByText(t('assessments:empty.title'))).toBeVisible();
});

test('an assessment cannot be deleted while its session is live', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher);
  await createClass(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await editor.pressButton('startSession');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('startSession'), exact: true })
    .click();
  await editor.pressButton('live:minimize');

  await editor.pressButton('editor:menu');
  await editor.pressButton('delete');

  await expect(page.getByText(t('assessments:delete.liveTitle'))).toBeVisible();
});
