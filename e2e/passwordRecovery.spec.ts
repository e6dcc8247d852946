import { createTeacher, expect, test } from './harness';
import {
  allowPasswordResets,
  getAccountTab,
  resetPasswordInApp,
} from './support/accounts';
import { getField, pressButton } from './support/interactions';
import { createLiveClass, openLiveScreen } from './support/liveClass';
import { openQuestion } from './support/sessions';

const RESET_CODE_PATTERN = /^[A-Z2-9]{4}(-[A-Z2-9]{4})+$/;

async function requestCodeFromGrid(page, student) {
  await openLiveScreen(page);
  await page
    .getByRole('button', { name: new RegExp(`^${student.user.displayName},`) })
    .click();
  await page.getByRole('button', { name: /Can’t sign in\?/ }).click();
  await pressButton(page, 'Get a reset code');
}

async function saveCodeFromHome(page, teacher) {
  await page.getByRole('button', { name: /^Save a reset code/ }).click();
  await getField(page, 'Password').fill(teacher.password);
  await pressButton(page, 'Show my code');
  const resetCode = await page.getByText(RESET_CODE_PATTERN).innerText();
  await pressButton(page, 'Done');
  return resetCode;
}

test("a teacher's code brings a student back to the open question", async ({
  openDevice,
}) => {
  const {
    teacher,
    students: [student],
    session,
  } = await createLiveClass(1);
  await allowPasswordResets(student, teacher);
  await openQuestion(teacher, session);
  const teacherDevice = await openDevice(teacher);
  await requestCodeFromGrid(teacherDevice.page, student);
  const resetCode = await teacherDevice.page
    .getByText(RESET_CODE_PATTERN)
    .innerText();
  const { page } = await openDevice();

  await resetPasswordInApp(
    page,
    student.email,
    resetCode.toLowerCase().replace('-', ' '),
  );
  await page.getByRole('button', { name: /^Answer now/ }).click();

  await expect(
    page.getByText('Which ratio is equivalent to 2:3?'),
  ).toBeVisible();
});

test('a teacher gets no code for a student who has not allowed it', async ({
  openDevice,
}) => {
  const {
    teacher,
    students: [student],
    session,
  } = await createLiveClass(1);
  await openQuestion(teacher, session);
  const { page } = await openDevice(teacher);

  await requestCodeFromGrid(page, student);

  await expect(page.getByText(/hasn’t allowed you to reset/)).toBeVisible();
});

test('a saved code resets the password on another device', async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const resetCode = await saveCodeFromHome(
    (await openDevice(teacher)).page,
    teacher,
  );
  const { page } = await openDevice();

  await resetPasswordInApp(page, teacher.email, resetCode);

  await expect(getAccountTab(page)).toBeVisible();
});

test('Home stops prompting once a code is saved', async ({ openDevice }) => {
  const teacher = await createTeacher();
  const { page } = await openDevice(teacher);

  await saveCodeFromHome(page, teacher);

  await expect(
    page.getByRole('button', { name: /^Save a reset code/ }),
  ).toBeHidden();
});
