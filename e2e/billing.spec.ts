import type { ApiClient, Schemas } from '../dev/api/apiClient.ts';
import { clickButton, clickDialogButton, openDestination } from './support/controls.ts';
import { readSharedFile } from './support/csvFiles.ts';
import { expect, test } from './support/fixtures.ts';
import { createScheduledJob } from './support/records.ts';

async function createCompletedJob(api: ApiClient) {
  const records = await createScheduledJob(api);
  await api.post(`/jobs/${records.job.id}/start`);
  await api.post(`/jobs/${records.job.id}/complete`);
  return { ...records, getJob: () => api.get<Schemas['Job']>(`/jobs/${records.job.id}`) };
}

test('keeps a payment recorded offline through a restart, and applies it once', async ({
  owner,
  api,
  openApp,
}) => {
  const { getJob } = await createCompletedJob(api);
  const page = await openApp(owner);
  await openDestination(page, 'Billing');
  await clickButton(page, /Casey Client/);
  await page.context().setOffline(true);

  await clickButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await clickButton(page, 'Record payment');
  await expect(page.getByText('$60.00 recorded')).toBeVisible();
  await page.reload();
  await openDestination(page, 'Billing');
  await expect(page.getByText('$90.00 owed on 1 job')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getJob()).payments)
    .toMatchObject([{ amount: '60', method: 'cash' }]);
  await expect(page.getByText('$90.00 owed on 1 job')).toBeVisible();
});

test('issues, emails, voids and reissues an invoice', async ({ owner, api, backend, openApp }) => {
  const { client, getJob } = await createCompletedJob(api);
  const page = await openApp(owner);
  await openDestination(page, 'Billing');
  await clickButton(page, /Casey Client/);

  await clickButton(page, 'Issue invoice');
  await page.getByRole('radio', { name: '14 days' }).click();
  await clickButton(page, 'Issue invoice');
  await clickButton(page, 'Email');
  await clickButton(page, 'Send invoice');
  await expect(page.getByText(`Invoice sent to ${client.email}`)).toBeVisible();
  expect(backend.inbox.getEmails(client.email ?? '')).toMatchObject([
    { subject: 'Invoice #1 from Shine Works', attachments: [{ filename: 'Invoice-1.pdf' }] },
  ]);

  await clickButton(page, 'Void invoice');
  await clickDialogButton(page, 'Void invoice');
  await clickButton(page, 'Reissue invoice');
  await clickButton(page, 'Correct charges');
  await page.getByRole('textbox', { name: 'Discount' }).fill('20');
  await clickButton(page, 'Save');
  await clickButton(page, /^Issue invoice/);

  await expect(page.getByRole('heading', { name: 'Invoice #2' })).toBeVisible();
  expect((await getJob()).invoices).toMatchObject([
    { number: 1, discount: '0', voidedAt: expect.any(String) },
    { number: 2, discount: '20', voidedAt: null },
  ]);
});

test('exports the revenue that the report shows', async ({ owner, api, openApp }) => {
  await createCompletedJob(api);
  const page = await openApp(owner);
  await openDestination(page, 'Reports');
  await expect(page.getByText('$149.00 profit')).toBeVisible();

  await clickButton(page, 'Export');
  const csv = await readSharedFile(page, () => clickButton(page, /^Summary/));

  expect(csv.toString()).toContain('Service,Full Detail,1,150.00,1.00,0.00,149.00');
});
