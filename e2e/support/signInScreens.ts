import type { Page } from '@playwright/test';
import { readSignInCode } from './accounts.ts';
import { clickButton } from './controls.ts';
import type { TestBackend } from './testBackend.ts';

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
