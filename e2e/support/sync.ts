import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

/** While no store is connected. */
export async function openSyncIntroduction(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^Sync/ }).click();
}

export async function openSyncSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Sync settings/);
}

/** On the JoinSync screen. */
export async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await pressButton(page, 'Connect');
}
