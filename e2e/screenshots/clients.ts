import { clickButton, clickDialogButton } from '../support/controls.ts';
import { createClientWithVehicle } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'demo', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /David Chen/ }).waitFor();
  await capture('list');
  await page.getByRole('button', { name: /David Chen/ }).click({ delay: 700 });
  await capture('list-actions');
  await clickDialogButton(page, 'Close');

  await page.getByRole('searchbox').fill('hwl1508');
  await clickButton(page, /Tom Okafor/);
  await page.getByText('Visits').waitFor();
  await capture('detail');
  await page.getByRole('button', { name: /^Erase/ }).scrollIntoViewIfNeeded();
  await capture('detail-end');

  await clickButton(page, /^2020 Ford F-150 Truck/);
  await capture('vehicle');
  await clickButton(page, 'Edit vehicle');
  await capture('vehicle-edit');
  await page.getByRole('textbox', { name: 'Model' }).fill('');
  await page.getByRole('textbox', { name: 'Year' }).fill('1850');
  await clickButton(page, 'Save');
  await capture('vehicle-edit-errors');
});

defineScenario({ name: 'picker', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await clickButton(page, /David Chen/);
  await clickButton(page, 'Book a job');
  await clickButton(page, 'Client, David Chen');
  await capture('picker');
  await page.getByRole('dialog').getByRole('searchbox').fill('Zoë Nowak');
  await clickButton(page, 'New client');
  await capture('picker-new-client');
  await clickButton(page, 'Add client');
  await page.getByRole('textbox', { name: 'Make' }).waitFor();
  await capture('picker-new-vehicle');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByText('No clients yet').waitFor();
  await capture('list-empty');

  await clickButton(page, 'Add client');
  await clickButton(page, 'Save');
  await capture('edit-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Zoë & Łukasz</b>');
  await clickButton(page, 'Save');
  await page.getByText('Visits').waitFor();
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

defineScenario(
  { name: 'long names, then deleted', role: 'owner', shop: 'empty' },
  async ({ page, capture, api }) => {
    const { client, vehicle } = await createClientWithVehicle(api, {
      name: 'Maximiliana Wolkenstein-Rodenegg Fleet Services and Leasing',
      phone: '+49 (0)89 5550 1420',
    });
    const description = { make: 'Mercedes-Benz', model: 'Sprinter 3500XD High Roof Extended' };
    await api.patch(`/vehicles/${vehicle.id}`, { ...description, plate: 'M-WR 14200E' });
    await page.reload();
    await page.getByRole('tab', { name: 'Clients' }).click();
    await page.getByText('M-WR 14200E').waitFor();
    await capture('list-long');
    await clickButton(page, /Maximiliana/);
    await capture('detail-long');
    await clickButton(page, /^2021 Mercedes/);
    await capture('vehicle-long');

    await api.delete(`/clients/${client.id}`);
    await page.getByText('This vehicle was deleted').waitFor({ timeout: 30_000 });
    await capture('vehicle-deleted');
    await clickButton(page, 'Back');
    await capture('detail-deleted');
  },
);
