import { expect, test } from './harness';
import {
  booleanQuestion,
  choiceQuestion,
  createStudentSession,
  getAnswerField,
  getChoice,
  getHeading,
  listStoredAnswers,
  numericQuestion,
  openAnswerScreen,
  pressButtons,
  pressLiveBanner,
  textQuestion,
} from './support/answering';
import { pressButton } from './support/interactions';
import {
  closeQuestionRun,
  endSession,
  openAllQuestions,
  openQuestion,
  startSession,
  submitResponse,
} from './support/sessions';

async function openFirstQuestion(openDevice, questions?, sessionFields?) {
  const scenario = await createStudentSession(questions, sessionFields);
  const questionRun = await openQuestion(scenario.teacher, scenario.session);
  const device = await openAnswerScreen(openDevice, scenario.student);
  await expect(device.page.getByText(/^Question 1 of/)).toBeVisible();
  return { ...scenario, ...device, questionRun };
}

test('submits -3/4 from the keypad', async ({ openDevice }) => {
  const { page, questionRun } = await openFirstQuestion(openDevice, [
    numericQuestion,
  ]);

  await pressButtons(page, ['Minus', '3', 'Fraction bar', '4', 'Submit']);

  await expect(getHeading(page, 'Submitted')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['-3/4']);
});

test('submits a mixed number from a hardware keyboard', async ({
  openDevice,
}) => {
  const { page, questionRun } = await openFirstQuestion(openDevice, [
    numericQuestion,
  ]);
  await expect(getAnswerField(page)).toBeFocused();

  await page.keyboard.type('6 3/14\n');

  await expect(getHeading(page, 'Submitted')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['6 3/14']);
});

test('hides the keypad to show a long prompt, and keeps the typed number', async ({
  openDevice,
}) => {
  const prompt = `${numericQuestion.prompt} `.repeat(12);
  const { page } = await openFirstQuestion(openDevice, [
    { ...numericQuestion, prompt },
  ]);
  await pressButton(page, '3');

  await pressButton(page, 'Read more');
  await expect(page.getByRole('button', { name: 'Minus' })).toBeHidden();
  await pressButton(page, 'Type your answer');

  await expect(getAnswerField(page)).toHaveValue('3');
});

test('keeps the earlier answer when a number is refused', async ({
  openDevice,
}) => {
  const { page, questionRun } = await openFirstQuestion(openDevice, [
    numericQuestion,
  ]);
  await pressButtons(page, ['1', 'Submit', 'Change answer']);

  await pressButtons(page, ['Fraction bar', '0', 'Submit']);

  await expect(page.getByText('Enter a number, like')).toBeVisible();
  await expect(getAnswerField(page)).toHaveValue('1/0');
  expect(await listStoredAnswers(questionRun)).toEqual(['1']);
});

test('marks a true or false answer once the question closes', async ({
  openDevice,
}) => {
  const { page, teacher, questionRun } = await openFirstQuestion(openDevice, [
    booleanQuestion,
  ]);
  await getChoice(page, 'F').click();
  await pressButton(page, 'Submit');
  await expect(getHeading(page, 'Submitted')).toBeVisible();

  await closeQuestionRun(teacher, questionRun);

  await expect(getHeading(page, 'Not quite')).toBeVisible();
  await expect(page.getByText('The answer is True')).toBeVisible();
});

test('shows an answer made on a second device', async ({ openDevice }) => {
  const { page, student, questionRun } = await openFirstQuestion(openDevice, [
    textQuestion,
  ]);
  const { token } = await student.api.post('/auth/login', {
    email: student.email,
    password: student.password,
  });
  const second = await openAnswerScreen(openDevice, { ...student, token });

  await getAnswerField(second.page).fill('Unit rate ');
  await pressButton(second.page, 'Submit');

  await expect(page.getByText('You answered Unit rate')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['Unit rate']);
});

test('sends no keystroke to the question that replaces the one being typed', async ({
  openDevice,
}) => {
  const { page, teacher, session } = await openFirstQuestion(openDevice, [
    textQuestion,
    numericQuestion,
  ]);
  await getAnswerField(page).fill('unit');
  await openQuestion(teacher, session, 1);
  await expect(getHeading(page, numericQuestion.prompt)).toBeVisible();

  await page.keyboard.type(' rate\n');
  await pressButton(page, 'Start question 2');

  await expect(getAnswerField(page)).toHaveValue('');
  await expect(page.getByText('Not sent in time: unit')).toBeVisible();
});

test('ignores a tap that lands as another question replaces the open one', async ({
  openDevice,
}) => {
  const { page, teacher, session } = await openFirstQuestion(openDevice, [
    choiceQuestion,
    booleanQuestion,
  ]);
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const choice = document.querySelector<HTMLElement>(
        '[aria-label="T, True"]',
      );
      if (choice) {
        observer.disconnect();
        choice.click();
      }
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await openQuestion(teacher, session, 1);

  await expect(getChoice(page, 'T')).toBeEnabled();
  await expect(getChoice(page, 'T')).not.toBeChecked();
});

test('asks for a new answer when the question is repeated', async ({
  openDevice,
}) => {
  const { page, teacher, questionRun } = await openFirstQuestion(openDevice);
  await getChoice(page, 'A').click();
  await pressButton(page, 'Submit');
  await expect(getHeading(page, 'Submitted')).toBeVisible();

  await teacher.api.post(`/question-runs/${questionRun.id}/repeat`);

  await expect(page.getByText('Asked again')).toBeVisible();
  await expect(getChoice(page, 'A')).not.toBeChecked();
});

test('answers a quick question that has no prompt', async ({ openDevice }) => {
  const { page, teacher, session } = await openFirstQuestion(openDevice);
  const { questionRun } = await teacher.api.post(
    `/sessions/${session.id}/questions`,
    { type: 'mc', choices: ['A', 'B', 'C', 'D'] },
  );
  await expect(page.getByText('Listen to your teacher')).toBeVisible();

  await getChoice(page, 'C').click();
  await pressButton(page, 'Submit');

  await expect(getHeading(page, 'Submitted')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['C']);
});

test('keeps typed text while moving among open questions', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createStudentSession(undefined, {
    launchMode: 'concurrent',
  });
  await openAllQuestions(teacher, session);
  const { page } = await openAnswerScreen(openDevice, student);
  await page.getByRole('tab', { name: /^Question 3/ }).click();
  await getAnswerField(page).fill('unit');

  await page.getByRole('tab', { name: /^Question 1/ }).click();
  await page.getByRole('tab', { name: 'Question 3, Not submitted' }).click();

  await expect(getAnswerField(page)).toHaveValue('unit');
});

test('tells a student who is removed from the class', async ({
  openDevice,
}) => {
  const { page, teacher, student, schoolClass } =
    await openFirstQuestion(openDevice);

  await teacher.api.delete(
    `/classes/${schoolClass.id}/students/${student.user.id}`,
  );

  await expect(page.getByText('You’re no longer in this class')).toBeVisible();
});

test('shows the score when the session ends', async ({ openDevice }) => {
  const { page, teacher, student, session, questionRun } =
    await openFirstQuestion(openDevice);
  await submitResponse(student, questionRun, '25 miles per gallon');
  await openQuestion(teacher, session, 1);

  await endSession(teacher, session);

  await expect(page.getByText('1 of 2 points')).toBeVisible();
  await expect(page.getByText('Skipped')).toBeVisible();
});

test('leads from the closing summary to the next session', async ({
  openDevice,
}) => {
  const { page, teacher, session, sessionInput } =
    await openFirstQuestion(openDevice);
  await endSession(teacher, session);
  await expect(getHeading(page, 'Session ended')).toBeVisible();

  await startSession(teacher, sessionInput);
  await pressLiveBanner(page);

  await expect(page.getByText('Waiting for your teacher')).toBeVisible();
});
