import { clickButton, openDestination } from '../support/controls.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'job', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await page.getByRole('button', { name: /David Chen/ }).click();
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
    await clickButton(page, /^Invoice #/);
    await capture('invoice-offline');
  },
);

defineScenario({ name: 'invoices', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await capture('unpaid');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await capture('invoices');
  await page.getByRole('button', { name: /Invoice #.*David Chen/ }).click();
  await capture('invoice');
  await page.getByRole('button', { name: 'Email' }).click();
  await capture('invoice-email');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Record payment' }).click();
  await capture('payment');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Void invoice' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Void invoice' }).click();
  await page.getByText('This invoice is void').scrollIntoViewIfNeeded();
  await capture('invoice-void');
  await page.getByRole('button', { name: 'Reissue invoice' }).click();
  await capture('invoice-issue');
  await page.getByRole('button', { name: 'Correct charges' }).click();
  await capture('charges');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Billing');
  await capture('unpaid-empty');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await capture('invoices-empty');
});
