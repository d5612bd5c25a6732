import type { Schemas } from '../../dev/api/apiClient.ts';
import { getRecord } from '../../dev/demo/demoShop.ts';
import { clickButton, openDestination } from '../support/controls.ts';
import { createClientWithVehicle, createDraftEstimate, createService } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Estimates');
  await page.getByText('No estimates yet').waitFor();
  await capture('empty');
  await clickButton(page, 'New estimate');
  await capture('editor-empty');
  await clickButton(page, 'Save');
  await capture('editor-errors');
});

defineScenario(
  { name: 'list', role: 'owner', shop: 'demo' },
  async ({ page, capture, api, backend }) => {
    const clients = await api.list<Schemas['Client']>('/clients');
    const { email } = getRecord(clients, 'name', 'Hill Country Realty');
    const pageUrl = (await backend.getLatestEmailText(email ?? ''))?.match(/http\S+/)?.[0] ?? '';
    const clientPage = await page.context().newPage();
    await clientPage.goto(pageUrl);
    await clientPage.getByLabel('Preferred times').fill('Any morning next week works for us.');
    await clickButton(clientPage, 'Accept estimate');
    await clientPage.getByText('You accepted this estimate').waitFor();
    await clientPage.close();

    await page.reload();
    await openDestination(page, 'Estimates');
    await page.getByRole('heading', { name: 'Client replied' }).last().waitFor();
    await capture('list');
    await clickButton(page, /Tahoe.*To schedule/);
    await capture('detail-replied');
    await clickButton(page, 'Schedule job');
    await capture('schedule');
  },
);

defineScenario({ name: 'statuses', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Estimates');
  for (const status of ['Draft', 'Accepted', 'Declined', 'Expired']) {
    await page.getByRole('radio', { name: status }).click();
    await page
      .getByRole('button', { name: new RegExp(`#\\d.*${status}`) })
      .last()
      .click();
    await capture(`detail-${status.toLowerCase()}`);
    await clickButton(page, 'Back');
  }
});

defineScenario({ name: 'editor', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Estimates');
  await clickButton(page, /MX-5.*Sent/);
  await capture('detail-sent');
  await page.getByRole('button', { name: 'Delete estimate' }).scrollIntoViewIfNeeded();
  await capture('detail-sent-end');
  await clickButton(page, 'Edit');
  await capture('editor');
  await page.getByRole('radio', { name: 'Percent' }).click();
  await page.getByRole('textbox', { name: 'Discount' }).fill('10');
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await capture('editor-end');
});

defineScenario(
  { name: 'problems', role: 'owner', shop: 'empty' },
  async ({ page, capture, api, backend }) => {
    const { service } = await createService(api);
    const name = 'Maximiliana Wolkenstein-Rodenegg Fleet Services and Leasing';
    const { client, vehicle } = await createClientWithVehicle(api, { name });
    const lines = [{ serviceItemId: service.id, qty: 999, unitPrice: '12500' }];
    await api.post('/estimates', { clientId: client.id, vehicleId: vehicle.id, lines });
    backend.inbox.setRefusing(true);
    await page.reload();
    await openDestination(page, 'Estimates');
    await capture('list-long');
    await clickButton(page, /Maximiliana/);
    await clickButton(page, 'Send by email');
    await clickButton(page, 'Send');
    await page.getByText('Not sent.').waitFor();
    backend.inbox.setRefusing(false);
    await capture('detail-send-failed');
  },
);

defineScenario(
  { name: 'estimate offline', role: 'owner', shop: 'empty' },
  async ({ page, capture, api }) => {
    await api.post('/starter-kit');
    await createClientWithVehicle(api);
    await page.reload();
    await page.getByText('2 of 4 done').waitFor();
    await page.context().setOffline(true);
    await openDestination(page, 'Estimates');
    await clickButton(page, 'New estimate');
    await clickButton(page, /^Client/);
    await page.getByRole('dialog').getByText('Casey Client').click();
    await clickButton(page, 'Add service');
    await page.getByRole('dialog').getByText('Interior Detail').click();
    await clickButton(page, 'Save');
    await page.getByRole('button', { name: 'Given in person' }).waitFor();
    await capture('detail-pending');
    await clickButton(page, 'Back');
    await capture('list-pending');
    await page.getByRole('searchbox').fill('zzz');
    await capture('no-results');
  },
);

defineScenario(
  { name: 'no email, then deleted', role: 'owner', shop: 'empty' },
  async ({ page, capture, api }) => {
    const { estimate, client } = await createDraftEstimate(api);
    await api.patch(`/clients/${client.id}`, { email: null });
    await page.reload();
    await openDestination(page, 'Estimates');
    await clickButton(page, /Casey Client/);
    await page.getByText('This client has no email address').waitFor();
    await capture('detail-no-email');
    await clickButton(page, 'Edit');

    await api.delete(`/estimates/${estimate.id}`);
    await page.getByText('closed or deleted on another phone').waitFor({ timeout: 30_000 });
    await capture('editor-deleted');
    await clickButton(page, 'Close');
    await capture('detail-deleted');
  },
);
