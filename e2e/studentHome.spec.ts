import { createStudent, expect, test } from './harness';
import {
  choiceQuestion,
  createStudentClassroom,
  createStudentSession,
  getHeading,
  pressLiveBanner,
} from './support/answering';
import { pressButton, pressTab } from './support/interactions';
import { endSession, openQuestion, startSession } from './support/sessions';

async function enterJoinCode(page, joinCode: string) {
  await page.getByRole('textbox', { name: 'Join class' }).fill(joinCode);
  await pressButton(page, 'Join');
}

test('joins with a code typed in lower case with spaces', async ({
  openDevice,
}) => {
  const { schoolClass } = await createStudentClassroom();
  const { page } = await openDevice(await createStudent());
  const code = schoolClass.joinCode.toLowerCase();

  await enterJoinCode(page, ` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText('Period 3 Math')).toBeVisible();
});

test('says "Already joined" for the code of a joined class', async ({
  openDevice,
}) => {
  const { student, schoolClass } = await createStudentClassroom();
  const { page } = await openDevice(student);

  await enterJoinCode(page, schoolClass.joinCode);

  await expect(page.getByText('Already joined')).toBeVisible();
});

test('shows and hides the live banner without a refresh', async ({
  openDevice,
}) => {
  const { teacher, student, sessionInput } = await createStudentClassroom();
  const { page } = await openDevice(student);
  await expect(page.getByText('Period 3 Math')).toBeVisible();

  const session = await startSession(teacher, sessionInput);
  await expect(page.getByText('Live now')).toBeVisible();

  await endSession(teacher, session);
  await expect(page.getByText('Live now')).toBeHidden();
});

test('offers a session that starts while another tab is open', async ({
  openDevice,
}) => {
  const { teacher, student, sessionInput } = await createStudentClassroom();
  const { page } = await openDevice(student);
  await pressTab(page, 'Goals');
  await expect(page.getByText('Set your first goal')).toBeVisible();

  await startSession(teacher, sessionInput);
  await pressButton(page, 'Answer now');

  await expect(page.getByText('Waiting for your teacher')).toBeVisible();
});

test('takes a late joiner to the open question', async ({ openDevice }) => {
  const { teacher, schoolClass, session } = await createStudentSession();
  await openQuestion(teacher, session, 1);
  await openQuestion(teacher, session, 0);
  const { page } = await openDevice(await createStudent());

  await enterJoinCode(page, schoolClass.joinCode);
  await pressButton(page, 'Not now');
  await pressLiveBanner(page);

  await expect(getHeading(page, choiceQuestion.prompt)).toBeVisible();
});
