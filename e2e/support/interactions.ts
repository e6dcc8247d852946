import type { Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses the last match, which is the one in the topmost screen or sheet. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
