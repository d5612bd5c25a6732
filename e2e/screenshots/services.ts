import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { openJob, waitForRemoteChange } from '../support/jobScreens.ts';
import { createService } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'demo', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Services');
  await page.getByText('8 services').waitFor();
  await capture('list');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('no-results');
  await page.getByRole('searchbox').fill('wash');
  await page.getByRole('button', { name: /^Maintenance Wash/ }).click();
  await capture('editor');
  await page.getByRole('group', { name: 'Wheel Cleaner' }).scrollIntoViewIfNeeded();
  await capture('recipe');
  await page.getByText('Profit per hour').scrollIntoViewIfNeeded();
  await capture('profit');
  await page.getByRole('button', { name: 'Delete service' }).scrollIntoViewIfNeeded();
  await capture('sizes');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Services');
  await page.getByText('No services yet').waitFor();
  await capture('empty');
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('errors');
  await clickButton(page, 'Close');
  await clickButton(page, 'Use the starter kit');
  await clickDialogButton(page, 'Add starter kit');
  await page.getByText('Maintenance Wash').waitFor();
  await capture('kit-added');
});

defineScenario({ name: 'lines', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'Upcoming', 'Highlander');
  await page.getByRole('button', { name: 'Edit services' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await capture('picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Clay and Seal/ })
    .click();
  await capture('lines');
  await page.getByRole('button', { name: /^Clay and Seal/ }).click();
  await capture('line-sheet');
  await clickDialogButton(page, 'Close');
  await clickButton(page, 'Custom line');
  await clickDialogButton(page, 'Add');
  await capture('custom-line-errors');
});

defineScenario({ name: 'deleted', role: 'owner', shop: 'empty' }, async (context) => {
  const { page, capture, api } = context;
  const { service } = await createService(api);
  await api.patch(`/services/${service.id}`, {
    name: 'Concours Preparation with Nine-Year Graphene Coating',
    price: '128500',
  });
  await page.reload();
  await openDestination(page, 'Services');
  await capture('long');
  await clickButton(page, /^Concours/);
  await api.delete(`/services/${service.id}`);
  await waitForRemoteChange(page, 'This service was deleted');
  await capture('editor-deleted');
});
