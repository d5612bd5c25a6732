import { clickButton, clickDialogButton } from '../support/controls.ts';
import { setDeviceState } from '../support/deviceState.ts';
import { openJob } from '../support/jobScreens.ts';
import { defineScenario } from '../support/scenario.ts';
import { drawSignature } from '../support/signature.ts';

defineScenario({ name: 'signed', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'In progress', 'Model Y');
  await page.getByRole('button', { name: /3 damage marks/ }).click();
  await capture('signed');
  await page.getByRole('img', { name: /^Signature of/ }).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await capture('signed-offline');
});

defineScenario({ name: 'draft', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'Upcoming', 'M340i');
  await page.getByRole('button', { name: 'Start inspection' }).click();
  await capture('draft-empty');

  await page.getByRole('img', { name: /^Vehicle diagram/ }).click({ position: { x: 40, y: 150 } });
  await page.getByRole('textbox', { name: 'Note' }).fill('Door ding below the handle');
  await capture('mark');
  await setDeviceState(page, 'cameraPermission', 'denied');
  await clickDialogButton(page, 'Camera');
  await page.getByText('Camera access is off.').waitFor();
  await capture('mark-camera-denied');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Scratch · Left front door').waitFor();
  await capture('draft');
  await clickButton(page, 'Add notes');
  await capture('notes');
  await clickDialogButton(page, 'Close');

  await page.getByRole('button', { name: 'Get the signature' }).click();
  await page.getByRole('button', { name: 'Sign inspection' }).click();
  await capture('sign-errors');
  await drawSignature(page);
  await capture('sign');
});
