import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { createScheduledJob } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'job', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await clickButton(page, /David Chen/);
  for (const name of ['Payment', 'Profit']) {
    const heading = page.getByRole('heading', { name, exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
    await capture(`job-${name.toLowerCase()}`);
  }
});

defineScenario({ name: 'client', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('searchbox').fill('Hill Country');
  await page
    .getByRole('button', { name: /^(HR )?Hill Country Realty/ })
    .last()
    .click();
  await page
    .getByRole('heading', { name: 'Balance' })
    .evaluate((element) => element.scrollIntoView());
  await capture('client-balance');
});

defineScenario(
  { name: 'billing offline', role: 'owner', shop: 'demo' },
  async ({ page, capture }) => {
    await openDestination(page, 'Billing');
    await page.getByRole('searchbox').fill('zzz');
    await capture('no-results');
    await page.getByRole('searchbox').fill('Whitaker');
    await clickButton(page, /Grace Whitaker/);
    await page.context().setOffline(true);
    await clickButton(page, 'Record payment');
    await page.getByRole('textbox', { name: 'Amount' }).fill('0');
    await clickButton(page, 'Record payment');
    await capture('payment-error');
    await page.getByRole('textbox', { name: 'Amount' }).fill('300');
    await clickButton(page, 'Record payment');
    await capture('overpayment');
    await clickButton(page, 'Record anyway');
    await page.getByText('Waiting to sync').scrollIntoViewIfNeeded();
    await capture('payment-pending');
    await clickButton(page, /Waiting to sync/);
    await capture('payment-actions');
    await clickButton(page, /^Void payment/);
    await clickDialogButton(page, 'Void payment');
    await capture('payment-void');
    await clickButton(page, /^Invoice #/);
    await capture('invoice-offline');
  },
);

defineScenario({ name: 'invoices', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await capture('unpaid');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await capture('invoices');
  await clickButton(page, /David Chen/);
  await capture('invoice');
  await clickButton(page, 'Email');
  await capture('invoice-email');
  await clickDialogButton(page, 'Close');
  await clickButton(page, 'Record payment');
  await capture('payment');
  await clickButton(page, 'Close');
  await clickButton(page, 'Void invoice');
  await clickDialogButton(page, 'Void invoice');
  await page.getByText('This invoice is void').scrollIntoViewIfNeeded();
  await capture('invoice-void');
  await clickButton(page, 'Reissue invoice');
  await capture('invoice-issue');
  await clickButton(page, 'Correct charges');
  await capture('charges');
  await page.getByRole('textbox', { name: 'Discount' }).fill('500');
  await capture('charges-error');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await capture('unpaid-empty');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await capture('invoices-empty');
});

defineScenario(
  { name: 'large amounts', role: 'owner', shop: 'empty' },
  async ({ page, capture, api, backend }) => {
    const { job, client } = await createScheduledJob(api);
    const name = 'Maximiliana Wolkenstein-Rodenegg Fleet Services and Leasing';
    await api.patch(`/clients/${client.id}`, { name });
    await api.post(`/jobs/${job.id}/start`);
    await api.post(`/jobs/${job.id}/complete`);
    const linePrices = job.lines.map(({ id }) => ({ lineId: id, unitPrice: '987654.32' }));
    await api.put(`/jobs/${job.id}/charges`, { linePrices, discount: '1000', taxRate: '8.25' });
    await page.reload();
    await openDestination(page, 'Billing');
    await page.getByText(/owed on 1 job/).waitFor();
    await capture('unpaid-long');
    await clickButton(page, /Maximiliana/);
    await page.getByRole('button', { name: 'Issue invoice' }).scrollIntoViewIfNeeded();
    await capture('job-not-invoiced');
    await clickButton(page, 'Issue invoice');
    await page.context().setOffline(true);
    await capture('invoice-issue-offline');
    await page.context().setOffline(false);
    await clickButton(page, 'Issue invoice');
    await page.getByText('Balance due').waitFor();
    await capture('invoice-long');

    backend.inbox.setRefusing(true);
    await clickButton(page, 'Email');
    await clickButton(page, 'Send invoice');
    await page.getByText('The email could not be sent').waitFor();
    backend.inbox.setRefusing(false);
    await capture('invoice-email-failed');
  },
);

defineScenario(
  { name: 'invoice not pulled', role: 'owner', shop: 'empty' },
  async ({ page, capture, api }) => {
    const { job } = await createScheduledJob(api);
    await api.post(`/jobs/${job.id}/start`);
    await api.post(`/jobs/${job.id}/complete`);
    await page.reload();
    await openDestination(page, 'Billing');
    await clickButton(page, /Casey Client/);
    await clickButton(page, 'Issue invoice');

    await page.route('**/invoices', async (route) => {
      await page.route('**/sync?*', (syncRoute) => syncRoute.abort());
      await route.continue();
    });
    await clickButton(page, 'Issue invoice');
    await page.getByText('has not reached your phone').waitFor();
    await capture('invoice-missing');
  },
);
