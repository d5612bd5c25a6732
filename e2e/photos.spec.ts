import type { Page } from '@playwright/test';
import type { ApiClient, Schemas } from '../dev/api/apiClient.ts';
import { drawCar } from '../dev/demo/photos/scenes.ts';
import { uploadPhoto } from '../dev/demo/photos/uploadPhoto.ts';
import { choosePhoto } from './support/choosePhoto.ts';
import { getDeviceState, setDeviceState } from './support/deviceState.ts';
import { expect, test } from './support/fixtures.ts';
import { openJob } from './support/jobScreens.ts';
import { createScheduledJob } from './support/records.ts';

async function dragAcross(page: Page, fromX: number, toX: number) {
  await page.mouse.move(fromX, 400);
  await page.mouse.down();
  await page.mouse.move(toX, 400, { steps: 10 });
  await page.mouse.up();
}

test('keeps a photo pending through a restart offline, then uploads it once', async ({
  owner,
  api,
  openApp,
}) => {
  const { job } = await createScheduledJob(api);
  const page = await openApp(owner);
  await openJob(page);
  await page.context().setOffline(true);
  await choosePhoto(page.getByRole('button', { name: 'Take a before photo' }));
  await page.getByRole('button', { name: 'Before photo 1, Pending' }).waitFor();

  await page.reload();
  await openJob(page);
  await expect(page.getByRole('img', { name: 'Before photo 1, Pending' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Before photo 1', exact: true })).toBeVisible();
  expect((await api.get<Schemas['Job']>(`/jobs/${job.id}`)).photos).toMatchObject([
    { kind: 'before' },
  ]);
});

test('hides capture and offers Settings and the library when the camera is denied', async ({
  owner,
  api,
  openApp,
}) => {
  await createScheduledJob(api);
  const page = await openApp(owner);
  await openJob(page);
  const cameraButton = page.getByRole('button', { name: 'Take a before photo' });
  await cameraButton.waitFor();
  await setDeviceState(page, 'cameraPermission', 'denied');

  await cameraButton.click();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await choosePhoto(page.getByRole('button', { name: 'Choose after photos' }));

  await expect(page.getByRole('button', { name: /^Take an? \w+ photo/ })).toHaveCount(0);
  expect(await getDeviceState(page, 'openedLinks')).toEqual(['app-settings:']);
  await expect(page.getByRole('button', { name: 'After photo 1', exact: true })).toBeVisible();
});

test.describe('the photos from another phone', () => {
  async function createJobWithPhotos(api: ApiClient): Promise<void> {
    const { job } = await createScheduledJob(api);
    await uploadPhoto(api, drawCar('#1d4ed8', 'dirty'), { jobId: job.id, kind: 'before' });
    await uploadPhoto(api, drawCar('#1d4ed8', 'clean'), { jobId: job.id, kind: 'after' });
  }

  test('follow each other on a swipe', async ({ owner, api, openApp }) => {
    await createJobWithPhotos(api);
    const page = await openApp(owner);
    await openJob(page);
    await page.getByRole('button', { name: 'Before photo 1' }).click();
    await page.getByRole('dialog').getByRole('img', { name: 'Before' }).waitFor();

    await dragAcross(page, 300, 100);

    await expect(page.getByText('2 of 2')).toBeVisible();
  });

  test('are compared by dragging the divider', async ({ owner, api, openApp }) => {
    await createJobWithPhotos(api);
    const page = await openApp(owner);
    await openJob(page);
    await page.getByRole('button', { name: 'Compare' }).click();
    await page.getByRole('slider').hover();

    await dragAcross(page, 195, 312);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '80');
  });
});
