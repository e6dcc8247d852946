import {
  createStudent,
  createTeacher,
  expect,
  failRequests,
  generateCredentials,
  holdRequests,
  queryDatabase,
  test,
} from './harness';
import { createAccountInApp, getAccountTab, signIn } from './support/accounts';
import { getField, pressButton } from './support/interactions';

test('a new student lands on Student Home', async ({ openDevice }) => {
  const { page } = await openDevice();

  await createAccountInApp(page, 'I’m a student', generateCredentials());

  await expect(page.getByText('Enter a code from your teacher')).toBeVisible();
});

test('an email signs in whatever its case and outer spaces', async ({
  openDevice,
}) => {
  const { email, password } = await createTeacher();
  const { page } = await openDevice();

  await signIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expect(getAccountTab(page)).toBeVisible();
});

test('a wrong password is refused and the email stays typed', async ({
  openDevice,
}) => {
  const { email } = await createTeacher();
  const { page } = await openDevice();

  await signIn(page, { email, password: 'not the password' });

  await expect(page.getByText('Email or password is incorrect')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a malformed email is named at its field', async ({ openDevice }) => {
  const { page } = await openDevice();

  await signIn(page, { email: 'dana.example.com', password: 'a password' });

  await expect(
    page.getByText('Enter an email like name@school.org'),
  ).toBeVisible();
});

test('offline, Sign in is disabled under a banner', async ({ openDevice }) => {
  const { page, goOffline } = await openDevice();

  await goOffline();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('after a 5xx, the same form can be sent again', async ({ openDevice }) => {
  const { page } = await openDevice();
  const restoreRequests = await failRequests(page, 'POST /auth/login');
  await signIn(page, await createTeacher());
  await expect(page.getByText(/on our side. Please try again/)).toBeVisible();

  await restoreRequests();
  await pressButton(page, 'Sign in');

  await expect(getAccountTab(page)).toBeVisible();
});

test('a request without a response times out with a retry message', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await holdRequests(page, 'POST /auth/login');

  await signIn(page, generateCredentials());

  await expect(
    page.getByText('That took too long. Please try again.'),
  ).toBeVisible({ timeout: 30_000 });
});

test('the session is restored at a launch without the server', async ({
  openDevice,
}) => {
  const { page, setServerReachable } = await openDevice();
  await signIn(page, await createStudent());
  await getAccountTab(page).waitFor();

  await setServerReachable(false);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getAccountTab(page)).toBeVisible();
});

test('signing out revokes the token', async ({ openDevice }) => {
  const student = await createStudent();
  const { page } = await openDevice(student);

  await getAccountTab(page).click();
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect
    .poll(() =>
      queryDatabase('SELECT id FROM tokens WHERE user_id = $1', [
        student.user.id,
      ]),
    )
    .toEqual([]);
});

test('a revoked token returns to Sign in with an explanation', async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const { page } = await openDevice(teacher);
  await getAccountTab(page).waitFor();

  await teacher.api.post('/auth/logout-all');

  await expect(page.getByText(/You were signed out/)).toBeVisible();
});
