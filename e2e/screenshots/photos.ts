import type { Page } from '@playwright/test';
import { choosePhoto } from '../support/choosePhoto.ts';
import { setDeviceState } from '../support/deviceState.ts';
import { openJob } from '../support/jobScreens.ts';
import { defineScenario } from '../support/scenario.ts';

async function openJobPhotos(page: Page, tabName: string, vehicleModel: string): Promise<void> {
  await openJob(page, tabName, vehicleModel);
  await page
    .getByRole('heading', { name: 'Photos' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

defineScenario({ name: 'completed', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJobPhotos(page, 'Completed', 'F-150');
  await page.getByRole('img', { name: 'After photo 2' }).waitFor();
  await capture('section');
  await page.getByRole('button', { name: 'Before photo 1' }).click();
  await capture('viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  await capture('comparison');
});

defineScenario({ name: 'offline', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openJobPhotos(page, 'In progress', 'Model Y');
  await page.getByRole('img', { name: 'Before photo 2' }).waitFor();
  await page.context().setOffline(true);
  await choosePhoto(page.getByRole('button', { name: 'Take a before photo' }));
  await page.getByRole('img', { name: 'Before photo 3' }).waitFor();
  await capture('no-after');
  await choosePhoto(page.getByRole('button', { name: 'Take an after photo' }));
  await page.getByRole('img', { name: 'After photo 1' }).waitFor();
  await setDeviceState(page, 'cameraPermission', 'denied');
  await page.getByRole('button', { name: 'Take an after photo' }).click();
  await capture('pending-and-denied');
  await page.getByRole('button', { name: 'After photo 1' }).click();
  await capture('viewer-pending');
});

defineScenario({ name: 'rejected', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJobPhotos(page, 'Upcoming', 'Highlander');
  await capture('empty');
  await page.route('**/api/photos', (route) =>
    route.fulfill({
      status: 413,
      headers: { 'X-Server-Time': new Date().toISOString() },
      contentType: 'application/problem+json',
      json: { status: 413, code: 'photo_too_large', title: 'Payload Too Large' },
    }),
  );
  await choosePhoto(page.getByRole('button', { name: 'Take a before photo' }));
  await page.getByRole('button', { name: 'Before photo 1, Not saved' }).click();
  await capture('viewer-rejected');
});
