import type { Page } from '@playwright/test';
import { readSignInCode } from './support/accounts.ts';
import type { TestBackend } from './support/testBackend.ts';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function clickDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openDestination(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickDialogButton(page, name);
}

/** Sends a code from the sign-in screen and returns it. */
export async function requestCode(
  page: Page,
  backend: TestBackend,
  email: string,
): Promise<string> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  return readSignInCode(backend, email);
}

export async function signInWithCode(
  page: Page,
  backend: TestBackend,
  email: string,
): Promise<void> {
  const code = await requestCode(page, backend, email);
  await page.getByLabel('6-digit code').fill(code);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
