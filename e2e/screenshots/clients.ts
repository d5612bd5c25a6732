import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'demo', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /David Chen/ }).waitFor();
  await capture('list');

  await page.getByRole('searchbox').fill('hwl1508');
  await page.getByRole('button', { name: /Tom Okafor/ }).click();
  await page.getByText('Lifetime value').waitFor();
  await capture('detail');
  await page.getByRole('button', { name: /^Erase/ }).scrollIntoViewIfNeeded();
  await capture('detail-end');

  await page.getByRole('button', { name: /^2020 Ford F-150 Truck/ }).click();
  await capture('vehicle');
  await page.getByRole('button', { name: 'Edit vehicle' }).click();
  await capture('vehicle-edit');
});

defineScenario({ name: 'picker', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /David Chen/ }).click();
  await page.getByRole('button', { name: 'Book a job' }).click();
  await page.getByRole('button', { name: 'Client, David Chen' }).click();
  await capture('picker');
  await page.getByRole('dialog').getByRole('searchbox').fill('Zoë Nowak');
  await page.getByRole('button', { name: 'New client' }).click();
  await capture('picker-new-client');
  await page.getByRole('button', { name: 'Add client' }).click();
  await page.getByRole('textbox', { name: 'Make' }).waitFor();
  await capture('picker-new-vehicle');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByText('No clients yet').waitFor();
  await capture('list-empty');

  await page.getByRole('button', { name: 'Add client' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('edit-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Zoë & Łukasz</b>');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Lifetime value').waitFor();
  await capture('detail-empty');
});

defineScenario({ name: 'history', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await capture('no-results');
  await page.getByRole('searchbox').fill('Hill Country');
  await page
    .getByRole('button', { name: /Hill Country Realty/ })
    .last()
    .click();
  await page.context().setOffline(true);
  await capture('detail-offline');
  await page.getByRole('button', { name: 'See all' }).last().click();
  await capture('history');
});
