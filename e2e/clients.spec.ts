import type { Schemas } from '../dev/api/apiClient.ts';
import { clickButton } from './support/controls.ts';
import { getDeviceState } from './support/deviceState.ts';
import { expect, test } from './support/fixtures.ts';
import { createClientWithVehicle, createScheduledJob } from './support/records.ts';

test('saves a client and vehicle that were added offline, with the name unchanged', async ({
  owner,
  api,
  openApp,
}) => {
  const name = '<b>Zoë & Łukasz</b>';
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.context().setOffline(true);

  await clickButton(page, 'Add client');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await clickButton(page, 'Add vehicle');
  await page.getByRole('textbox', { name: 'Make' }).fill('Ford');
  await page.getByRole('textbox', { name: 'Model' }).fill('F-150');
  await page.getByRole('button', { name: 'Size' }).click();
  await page.getByRole('button', { name: 'Truck' }).click();
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: /^Ford F-150/ }).waitFor();
  await page.context().setOffline(false);

  await expect
    .poll(() => api.list('/vehicles'))
    .toMatchObject([{ model: 'F-150', sizeId: 'truck' }]);
  expect(await api.list<Schemas['Client']>('/clients')).toMatchObject([{ name }]);
});

test('finds a client by a differently formatted phone number and calls them', async ({
  owner,
  api,
  openApp,
}) => {
  await createClientWithVehicle(api, { name: 'Dana Reyes', phone: '(512) 555-0142' });
  await createClientWithVehicle(api, { name: 'Marcus Bell', phone: '(512) 555-0177' });
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Clients' }).click();

  await page.getByRole('searchbox').fill('+1 512.555.0142');
  await expect(page.getByRole('button', { name: /Marcus Bell/ })).toBeHidden();
  await clickButton(page, /Dana Reyes/);
  await clickButton(page, 'Call');

  await expect.poll(() => getDeviceState(page, 'openedLinks')).toEqual(['tel:5125550142']);
});

test("shows a completed job in its vehicle's history", async ({ owner, api, openApp }) => {
  const { job } = await createScheduledJob(api);
  await api.post(`/jobs/${job.id}/start`);
  await api.post(`/jobs/${job.id}/complete`);
  const page = await openApp(owner);

  await page.getByRole('tab', { name: 'Clients' }).click();
  await clickButton(page, /Casey Client/);
  await clickButton(page, '2021 Toyota Tacoma');

  await expect(page.getByRole('button', { name: 'Edit vehicle' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Full Detail.*\$150\.00/ })).toBeVisible();
});
