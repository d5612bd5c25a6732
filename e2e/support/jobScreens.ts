import type { Page } from '@playwright/test';

export async function openJobs(page: Page, tabName = 'Upcoming'): Promise<void> {
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('radio', { name: tabName }).click();
}

/** The default `vehicleModel` is that of `createScheduledJob`. */
export async function openJob(
  page: Page,
  tabName = 'Upcoming',
  vehicleModel = 'Tacoma',
): Promise<void> {
  await openJobs(page, tabName);
  await page.getByRole('button', { name: vehicleModel }).first().click();
}

/** Longer than the app's poll interval, which brings another phone's change. */
const remoteChangeTimeoutMs = 30_000;

export function waitForRemoteChange(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).waitFor({ timeout: remoteChangeTimeoutMs });
}
