import type { Page } from '@playwright/test';
import type { Account, Credentials } from '../harness';
import { getField, pressButton } from './interactions';

export async function signIn(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export async function createAccountInApp(
  page: Page,
  roleLabel: string,
  { email, password }: Credentials,
) {
  await pressButton(page, 'Create account');
  await page.getByRole('radio', { name: roleLabel }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Dana Rivera');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Create account');
}

export async function resetPasswordInApp(
  page: Page,
  email: string,
  resetCode: string,
) {
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Reset code').fill(resetCode);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Reset and sign in');
}

export function getAccountTab(page: Page) {
  return page.getByRole('tab', { name: 'Account' });
}

export function allowPasswordResets(student: Account, teacher: Account) {
  return student.api.put(`/me/reset-permissions/${teacher.user.id}`, {
    isAllowed: true,
  });
}
