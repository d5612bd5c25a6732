import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { setDeviceState } from '../support/deviceState.ts';
import { waitForRemoteChange } from '../support/jobScreens.ts';
import { createService } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'detailer', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'SOPs' }).click();
  await page.getByText('6 procedures').waitFor();
  await capture('detailer-list');
  await clickButton(page, /^Full Detail/);
  await capture('detailer-detail');
  await clickButton(page, 'Back');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('no-results');
});

defineScenario({ name: 'owner', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'SOPs');
  await capture('list');
  await page.getByRole('button', { name: /^Two-Bucket Wash/ }).click();
  await page.getByRole('img', { name: 'Photo of step 2' }).waitFor();
  await capture('detail');
  await page.getByRole('button', { name: 'Photo of step 2' }).click();
  await capture('viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await capture('editor');
  await page.getByRole('button', { name: 'Add a photo to step 3' }).click();
  await capture('photo-source');
  await setDeviceState(page, 'cameraPermission', 'denied');
  await clickDialogButton(page, 'Take photo');
  await clickButton(page, 'Add a photo to step 3');
  await page.getByText('Camera access is off.').waitFor();
  await capture('camera-denied');
  await clickDialogButton(page, 'Close');
  await page.getByRole('button', { name: 'Reorder' }).click();
  await capture('reorder');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'SOPs');
  await page.getByText('No SOPs yet').waitFor();
  await capture('empty');
  await page.getByRole('button', { name: 'Add SOP' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('errors');
});

defineScenario({ name: 'detailer empty', role: 'detailer', shop: 'empty' }, async (context) => {
  await context.page.getByRole('tab', { name: 'SOPs' }).click();
  await context.capture('detailer-empty');
});

defineScenario({ name: 'deleted', role: 'owner', shop: 'empty' }, async (context) => {
  const { page, capture, api } = context;
  const { sop } = await createService(api);
  await api.patch(`/sops/${sop.id}`, {
    title: 'Two-Stage Paint Correction for Soft Single-Stage Finishes',
    category: 'Correction and Ceramic Coatings',
  });
  await page.reload();
  await openDestination(page, 'SOPs');
  await clickButton(page, /^Two-Stage/);
  await capture('long');
  await clickButton(page, 'More actions');
  await capture('actions');
  await clickDialogButton(page, 'Edit');
  await api.delete(`/sops/${sop.id}`);
  await waitForRemoteChange(page, 'Saving adds it again');
  await capture('editor-deleted');
  await clickButton(page, 'Close');
  await capture('missing');
});
