import { createMember } from './support/accounts.ts';
import { clickButton, clickDialogButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createClientWithVehicle } from './support/records.ts';

test('a starter kit service goes from an estimate through a detailer to a paid invoice', async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const detailer = await createMember(backend, owner, 'detailer');
  await api.post('/starter-kit');
  await createClientWithVehicle(api);
  const page = await openApp(owner);

  await clickButton(page, /^Send an estimate/);
  await clickButton(page, /^Client/);
  await page.getByRole('dialog').getByText('Casey Client').click();
  await clickButton(page, 'Add service');
  await page.getByRole('dialog').getByText('Interior Detail').click();
  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Estimate #1' }).waitFor();
  await clickButton(page, 'Given in person');
  await clickButton(page, 'Mark accepted');

  await page.getByRole('radio', { name: 'Devon' }).click();
  await clickDialogButton(page, 'Accept and schedule');
  await expect.poll(() => api.list('/jobs')).toHaveLength(1);

  const detailerPage = await openApp(detailer);
  await clickButton(detailerPage, /Toyota Tacoma/);
  await clickButton(detailerPage, 'Start job');
  await clickButton(detailerPage, 'Complete job');
  await clickDialogButton(detailerPage, 'Complete anyway');
  await expect.poll(() => api.list('/jobs')).toMatchObject([{ status: 'completed' }]);

  await page.reload();
  await clickButton(page, /^Unpaid.*\$180\.00/);
  await clickButton(page, /Casey Client/);
  await clickButton(page, 'Issue invoice');
  await clickButton(page, 'Issue invoice');
  await page.getByRole('heading', { name: 'Invoice #1' }).waitFor();
  await clickButton(page, 'Record payment');
  await clickButton(page, 'Record payment');

  await expect
    .poll(() => api.list('/jobs'))
    .toMatchObject([{ invoices: [{ number: 1 }], payments: [{ amount: '180' }] }]);
});
