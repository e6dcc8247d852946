import type { Page } from '@playwright/test';
import { expect, type Account } from '../harness';
import { getAccountTab } from './accounts';
import { getField, pressButton } from './interactions';

export function createOrg(teacher: Account, fields = {}) {
  return teacher.api.post('/orgs', {
    name: 'Lincoln Middle School',
    type: 'school',
    ...fields,
  });
}

export function joinOrg(teacher: Account, { inviteCode }) {
  return teacher.api.post('/orgs/join', { inviteCode });
}

export async function openOrgs(page: Page) {
  await getAccountTab(page).click();
  await pressButton(page, 'Schools and networks');
}

/** Starts and ends on a tab screen. Returns the invite code that the app shows. */
export async function createOrgInApp(page: Page, type: string, name: string) {
  await openOrgs(page);
  await pressButton(page, 'Create a group');
  await page.getByRole('radio', { name: type }).click();
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Create');
  const code = page.getByRole('heading', { name: /^(\w ){7}\w$/ });
  const inviteCode = await code.innerText();
  await returnToTabs(page);
  return inviteCode;
}

/** Starts and ends on a tab screen. */
export async function joinOrgInApp(page: Page, inviteCode: string) {
  await openOrgs(page);
  await pressButton(page, 'Join with a code');
  await getField(page, 'Invite code').fill(inviteCode);
  await pressButton(page, 'Join');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await returnToTabs(page);
}

async function returnToTabs(page: Page) {
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeHidden();
  await pressButton(page, 'Back');
}
