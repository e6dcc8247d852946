import {
  capture,
  createStudent,
  createTeacher,
  generateCredentials,
  test,
} from '../harness';
import { allowPasswordResets } from '../support/accounts';
import { createClass, joinClass } from '../support/classes';
import {
  closeSheet,
  getField,
  pressButton,
  pressTab,
} from '../support/interactions';
import { captureQueryStates } from '../support/queryStates';

test('sign in', async ({ openDevice, t }) => {
  const { page, goOffline } = await openDevice();
  await getField(page, t('auth:email')).waitFor();
  await capture(page, 'sign-in');

  const { email, password } = generateCredentials();
  await getField(page, t('auth:email')).fill(email);
  await getField(page, t('auth:password')).fill(password);
  await pressButton(page, t('auth:signIn'));
  await page.getByText(t('errors:codes.invalidCredentials')).waitFor();
  await capture(page, 'sign-in-error');

  await pressButton(page, t('auth:forgotPassword'));
  await capture(page, 'reset-password');

  await goOffline();
  await capture(page, 'reset-password-offline');
  await pressButton(page, t('back'));
  await capture(page, 'sign-in-offline');
});

test('create account', async ({ openDevice, t }) => {
  const { page, goOffline } = await openDevice();
  await pressButton(page, t('auth:createAccount'));
  await getField(page, t('auth:displayName.unknown')).press('Tab');
  await pressButton(page, t('auth:createAccount'));
  await capture(page, 'create-account-invalid');

  await page.getByRole('radio', { name: t('auth:role.teacher') }).click();
  await getField(page, t('auth:displayName.teacher')).fill('Ms. Alvarez');
  await getField(page, t('auth:email')).fill('teacher@example.com');
  await getField(page, t('auth:password')).fill(generateCredentials().password);
  await goOffline();
  await capture(page, 'create-account-offline');
});

test('account tab', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createTeacher('Ms. Alvarez'));
  await pressTab(page, t('tabs.account'));
  await capture(page, 'account');

  const sheetLabels = {
    'account-sign-out': t('account:signOut.device.action'),
    'account-change-password': t('account:password.title'),
    'account-delete': t('account:deletion.action'),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await pressButton(page, label);
    await page.getByRole('dialog').waitFor();
    await capture(page, name);
    await closeSheet(page);
  }

  await pressButton(page, t('account:privacy.title'));
  await capture(page, 'privacy');
});

test('account tab of a student', async ({ openDevice, t }) => {
  const { page, goOffline, goOnline } = await openDevice(await createStudent());
  await pressTab(page, t('tabs.account'));
  await goOffline();
  await capture(page, 'account-offline');

  await goOnline();
  await page.getByRole('button', { name: /Maya Chen/ }).click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'account-edit-name');
});

async function openPasswordRecovery(page, t) {
  await pressTab(page, t('tabs.account'));
  await pressButton(page, t('account:recovery.title'));
}

test('password recovery', async ({ openDevice, t }) => {
  const teacher = await createTeacher('Ms. Alvarez');
  const student = await createStudent();
  await joinClass(student, await createClass(teacher));
  await joinClass(
    student,
    await createClass(await createTeacher('Mr. Okafor')),
  );
  await allowPasswordResets(student, teacher);
  const { page } = await openDevice(student);
  await openPasswordRecovery(page, t);
  await page.getByRole('switch', { name: 'Mr. Okafor' }).waitFor();
  await capture(page, 'password-recovery');

  await page
    .getByRole('button', { name: t('account:savedCode.title') })
    .click();
  await getField(page, t('auth:password')).fill(student.password);
  await pressButton(page, t('account:savedCode.create'));
  await page.getByText(t('account:savedCode.keepSafe')).waitFor();
  await capture(page, 'password-recovery-saved-code');
});

test('password recovery without its data', async ({ openDevice, t }) => {
  const device = await openDevice(await createStudent());
  await captureQueryStates(device, t, {
    name: 'password-recovery',
    endpoint: 'GET /me/password-resets',
    openScreen: () => openPasswordRecovery(device.page, t),
  });
});

test('reset code from a teacher', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  const student = await createStudent();
  await joinClass(student, await createClass(teacher));
  await allowPasswordResets(student, teacher);
  const { page } = await openDevice(teacher);
  await page.getByRole('button', { name: /^Period 3 Math/ }).click();
  await page.getByRole('button', { name: /^Maya Chen/ }).click();
  await pressButton(page, t('classes:roster.resetPassword'));
  await pressButton(page, t('account:issueCode.create'));
  await page.getByText(t('auth:reset.code'), { exact: true }).waitFor();
  await capture(page, 'teacher-reset-code');
});
