import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function clickDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Opens an entry of the More sheet. */
export async function openDestination(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickDialogButton(page, name);
}
