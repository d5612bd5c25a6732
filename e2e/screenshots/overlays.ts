import { clickButton, openDestination } from '../support/controls.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'sheet', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Team');
  await clickButton(page, 'Invite someone');
  await page.getByRole('dialog').getByRole('textbox').fill('dana@shine-works.example');
  await capture('sheet');

  await page.setViewportSize({ width: await page.evaluate(() => innerWidth), height: 360 });
  await capture('sheet-scrolling');
});

defineScenario({ name: 'dialog', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Add client' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dana');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog', { name: 'Discard your changes?' }).waitFor();
  await capture('dialog');
});
