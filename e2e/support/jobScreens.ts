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
