import type { Page } from '@playwright/test';

/** Presses the last matching button, which is the one on the topmost screen or sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export async function openEstimates(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Estimates' }).click();
}
