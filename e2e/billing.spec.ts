import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { ApiClient, Schemas } from '../dev/api/apiClient.ts';
import { expect, test } from './support/fixtures.ts';
import { createScheduledJob } from './support/records.ts';

async function createCompletedJob(api: ApiClient) {
  const records = await createScheduledJob(api);
  await api.post(`/jobs/${records.job.id}/start`);
  await api.post(`/jobs/${records.job.id}/complete`);
  return { ...records, getJob: () => api.get<Schemas['Job']>(`/jobs/${records.job.id}`) };
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function openDestination(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

function openBilling(page: Page): Promise<void> {
  return openDestination(page, 'Unpaid');
}

test('keeps a payment recorded offline through a restart, and applies it once', async ({
  owner,
  api,
  openApp,
}) => {
  const { getJob } = await createCompletedJob(api);
  const page = await openApp(owner);
  await openBilling(page);
  await pressButton(page, /Casey Client/);
  await page.context().setOffline(true);

  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await pressButton(page, 'Record payment');
  await expect(page.getByText('$60.00 recorded')).toBeVisible();
  await page.reload();
  await openBilling(page);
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
  await openBilling(page);
  await pressButton(page, /Casey Client/);

  await pressButton(page, 'Issue invoice');
  await page.getByRole('radio', { name: '14 days' }).click();
  await pressButton(page, 'Issue invoice');
  await pressButton(page, /^Email$/);
  await pressButton(page, 'Send invoice');
  await expect(page.getByText(`Invoice sent to ${client.email}`)).toBeVisible();
  expect(backend.inbox.getEmails(client.email ?? '')).toMatchObject([
    { subject: 'Invoice #1 from Shine Works', attachments: [{ filename: 'Invoice-1.pdf' }] },
  ]);

  await pressButton(page, 'Void invoice');
  await page.getByRole('dialog').getByRole('button', { name: 'Void invoice' }).click();
  await pressButton(page, 'Reissue invoice');
  await pressButton(page, 'Correct charges');
  await page.getByRole('textbox', { name: 'Discount' }).fill('20');
  await pressButton(page, 'Save');
  await pressButton(page, /^Issue invoice/);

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

  await pressButton(page, 'Export');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, /^Summary/);

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toContain('Service,Full Detail,1,150.00,1.00,0.00,149.00');
});
