import { createStudent, createTeacher, expect, test } from './harness';
import { getAccountTab, signIn } from './support/accounts';
import { getField, pressButton } from './support/interactions';

async function openAccountTab(openDevice, account) {
  const device = await openDevice(account);
  await getAccountTab(device.page).click();
  return device;
}

test('a changed name is shown', async ({ openDevice }) => {
  const { page } = await openAccountTab(openDevice, await createStudent());

  await page.getByRole('button', { name: /Change name/ }).click();
  await getField(page, 'First and last name').fill('Maya Muñoz');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Maya Muñoz/ })).toBeVisible();
});

test('a changed password signs in on another device', async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const { page } = await openAccountTab(openDevice, teacher);
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(teacher.password);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save');
  await page.getByText('Password changed').waitFor();

  const otherDevice = await openDevice();
  await signIn(otherDevice.page, {
    email: teacher.email,
    password: 'a new password',
  });

  await expect(getAccountTab(otherDevice.page)).toBeVisible();
});

test('the chosen language survives a restart', async ({ openDevice }) => {
  const { page } = await openAccountTab(openDevice, await createStudent());

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Metas' })).toBeVisible();
});

test('Download my data hands the account to the share sheet', async ({
  openDevice,
}) => {
  const student = await createStudent();
  const { page, getState } = await openAccountTab(openDevice, student);

  await pressButton(page, 'Download my data');

  await expect
    .poll(async () => (await getState()).sharedFiles[0]?.content)
    .toContain(student.email);
});

test('a deleted account cannot sign in', async ({ openDevice }) => {
  const student = await createStudent();
  const { page } = await openAccountTab(openDevice, student);
  await pressButton(page, 'Delete my account');
  await getField(page, 'Password').fill(student.password);
  await pressButton(page, 'Delete forever');

  await signIn(page, student);

  await expect(page.getByText('Email or password is incorrect')).toBeVisible();
});

test('signing out everywhere signs out the other device', async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const otherDevice = await openDevice();
  await signIn(otherDevice.page, teacher);
  await getAccountTab(otherDevice.page).waitFor();
  const { page } = await openAccountTab(openDevice, teacher);

  await pressButton(page, 'Sign out everywhere');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out everywhere' })
    .click();

  await expect(otherDevice.page.getByText(/You were signed out/)).toBeVisible();
});
