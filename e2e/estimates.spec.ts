import type { Page } from '@playwright/test';
import type { Schemas } from '../dev/api/apiClient.ts';
import { readPdfText } from '../server/test/readPdf.ts';
import { clickButton, openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createClientWithVehicle, createDraftEstimate, createService } from './support/records.ts';
import type { TestBackend } from './support/testBackend.ts';

async function startEstimate(page: Page, clientName: string) {
  await openDestination(page, 'Estimates');
  await clickButton(page, 'New estimate');
  await clickButton(page, /^Client/);
  await page.getByRole('dialog').getByText(clientName).click();
}

async function sendEstimate(page: Page) {
  await clickButton(page, 'Send by email');
  await clickButton(page, 'Send');
  await page.getByRole('button', { name: 'Mark accepted' }).waitFor();
}

async function pickValue(page: Page, label: 'Date' | 'Time', value: string) {
  await clickButton(page, new RegExp(`^${label}, `));
  await page.locator('dialog input').fill(value);
  await page.locator('dialog input').press('Enter');
}

/** Fills in the schedule sheet for 9:30 a.m. in Chicago, which is 14:30 UTC. */
async function scheduleJob(page: Page) {
  await pickValue(page, 'Date', '2040-06-04');
  await pickValue(page, 'Time', '09:30');
  await clickButton(page, 'Accept and schedule');
}

function getLatestEmail(backend: TestBackend, client: Schemas['Client']) {
  const email = backend.inbox.getEmails(client.email ?? '').at(-1);
  if (!email?.html) throw new Error(`The inbox has no HTML email for ${client.email}.`);
  return { html: email.html, attachments: email.attachments };
}

test('an estimate goes from the app to the inbox, the client’s page and a scheduled job', async ({
  owner,
  api,
  backend,
  openApp,
  browser,
}) => {
  await createService(api);
  const { client } = await createClientWithVehicle(api);
  const app = await openApp(owner);
  await startEstimate(app, 'Casey Client');
  await clickButton(app, 'Add service');
  await app.getByRole('dialog').getByText('Full Detail').click();
  await clickButton(app, 'Save');
  await sendEstimate(app);

  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.setContent(getLatestEmail(backend, client).html);
  await clientPage.getByRole('link', { name: 'Review and reply' }).click();
  await clientPage.getByLabel('Preferred times').fill('Monday morning, please');
  await clickButton(clientPage, 'Accept estimate');
  await expect(clientPage.getByText('You accepted this estimate')).toBeVisible();
  await clientPage.close();

  await app.reload();
  await clickButton(app, /Casey Client.*Monday morning, please/);
  await clickButton(app, 'Schedule job');
  await scheduleJob(app);

  await expect
    .poll(() => api.list('/jobs'))
    .toMatchObject([{ status: 'scheduled', scheduledAt: '2040-06-04T14:30:00.000Z' }]);
});

test('acceptance check 7: accepting a sent estimate creates one upcoming job, and a second accept is blocked', async ({
  owner,
  api,
  openApp,
}) => {
  const { estimate } = await createDraftEstimate(api);
  await api.post(`/estimates/${estimate.id}/send`);
  const app = await openApp(owner);
  await openDestination(app, 'Estimates');
  await clickButton(app, /Casey Client/);

  await clickButton(app, 'Mark accepted');
  await scheduleJob(app);

  await expect(app.getByRole('button', { name: 'Open job' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Mark accepted' })).toBeHidden();
  await expect.poll(() => api.list('/jobs')).toHaveLength(1);
  await expect(
    api.post(`/estimates/${estimate.id}/accept`, { scheduledAt: '2040-06-05T14:30:00Z' }),
  ).rejects.toThrow('estimate_already_accepted');

  await clickButton(app, 'Back');
  await clickButton(app, 'Back');
  await app.getByRole('tab', { name: 'Jobs' }).click();
  await expect(app.getByRole('radio', { name: 'Upcoming, 1' })).toBeChecked();
  await expect(app.getByRole('button', { name: /2021 Toyota Tacoma.*Scheduled/ })).toHaveCount(1);
});

test('accepting offline shows the job at once and creates it on reconnect', async ({
  owner,
  api,
  openApp,
}) => {
  await createDraftEstimate(api);
  const app = await openApp(owner);
  await openDestination(app, 'Estimates');
  await clickButton(app, /Casey Client/);
  await app.context().setOffline(true);

  await clickButton(app, 'Given in person');
  await clickButton(app, 'Mark accepted');
  await scheduleJob(app);

  await expect(app.getByRole('button', { name: /Full Detail.*Scheduled/ })).toBeVisible();
  await app.context().setOffline(false);
  await expect.poll(() => api.list('/jobs')).toHaveLength(1);
});

test('the app, the email, the PDF and the page agree on the name and the totals', async ({
  owner,
  api,
  backend,
  openApp,
  page: clientPage,
}) => {
  const name = '<b>Zoë & Łukasz</b>';
  const totals = /Subtotal\s*\$99\.99\s*Discount\s*−\$99\.99\s*Total\s*\$0\.00/;
  const { client } = await createClientWithVehicle(api, { name });
  const app = await openApp(owner);
  await startEstimate(app, name);
  await clickButton(app, 'Custom line');
  await app.getByRole('textbox', { name: 'Description' }).fill('Pet hair');
  await app.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await app.getByRole('textbox', { name: 'Unit price' }).fill('33.33');
  await clickButton(app, 'Add');
  await app.getByRole('textbox', { name: 'Discount' }).fill('99.99');
  await expect(app.getByRole('group', { name: 'Margin, —' })).toBeVisible();
  await clickButton(app, 'Save');
  await sendEstimate(app);

  const email = getLatestEmail(backend, client);
  await clientPage.setContent(email.html);
  const emailText = await clientPage.innerText('body');
  await clientPage.getByRole('link', { name: 'Review and reply' }).click();
  const textBySource = {
    app: await app.innerText('body'),
    email: emailText,
    pdf: await readPdfText(email.attachments[0]?.content ?? Buffer.alloc(0)),
    page: await clientPage.innerText('main'),
  };

  for (const [source, text] of Object.entries(textBySource)) {
    expect(text, source).toContain(name);
    expect(text, source).toMatch(totals);
  }
});

test('Share PDF gives the estimate as a numbered file', async ({ owner, api, openApp }) => {
  await createDraftEstimate(api);
  const app = await openApp(owner);
  await openDestination(app, 'Estimates');
  await clickButton(app, /Casey Client/);

  const [download] = await Promise.all([
    app.waitForEvent('download'),
    clickButton(app, 'Share PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('Estimate-1.pdf');
});
