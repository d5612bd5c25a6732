import type { Page } from '@playwright/test';
import type { Schemas } from '../dev/api/apiClient.ts';
import { createMember } from './support/accounts.ts';
import { getDeviceState, setDeviceState } from './support/deviceState.ts';
import { expect, test } from './support/fixtures.ts';
import { openJob } from './support/jobScreens.ts';
import { createScheduledJob, createService } from './support/records.ts';

test('acceptance check 8: completing a job lowers stock, and the low-stock badge appears', async ({
  owner,
  api,
  openApp,
}) => {
  // 256 oz on hand less the 2 oz reserved is still above this level.
  const { product } = await createScheduledJob(api);
  await api.patch(`/products/${product.id}`, { reorderLevel: '253.5' });
  const page = await openApp(owner);
  const productRow = page.getByRole('button', { name: 'All Purpose Cleaner' });
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(productRow).toContainText('256 oz');
  await expect(productRow).not.toContainText('Low stock');

  await openJob(page);
  await page.getByRole('button', { name: 'Start job' }).click();
  await page.getByRole('button', { name: 'Increase All Purpose Cleaner' }).click();
  await page.getByRole('button', { name: 'Complete job' }).click();
  await page.getByRole('button', { name: 'Complete anyway' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await expect(productRow).toContainText('253.5 oz');
  await expect(productRow).toContainText('Low stock');
  await expect
    .poll(() => api.get(`/products/${product.id}`))
    .toMatchObject({ qtyOnHand: '253.5', qtyReserved: '0' });
});

test('acceptance check 11: Add to calendar shows a message and saves nothing when denied', async ({
  owner,
  api,
  openApp,
}) => {
  await createScheduledJob(api);
  const page = await openApp(owner);
  await setDeviceState(page, 'calendarPermission', 'denied');
  await openJob(page);

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByText('Calendar access is off, so nothing was added.')).toBeVisible();
  expect(await getDeviceState(page, 'calendarEvents')).toEqual({});
  // With a saved event id this button would read "Update in calendar".
  await page.reload();
  await openJob(page);
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
});

test('books a walk-in for a new client and vehicle without a connection', async ({
  owner,
  api,
  openApp,
}) => {
  await createService(api);
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('button', { name: 'Book a job' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('button', { name: 'Full Detail' }).click();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('button', { name: 'New client' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wren Walker');
  await page.getByRole('button', { name: 'Add client' }).click();
  await page.getByRole('textbox', { name: 'Make' }).fill('Mazda');
  await page.getByRole('textbox', { name: 'Model' }).fill('CX-5');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Rinse' }).waitFor();
  await page.context().setOffline(false);

  await expect
    .poll(() => api.list('/jobs'))
    .toMatchObject([{ client: { name: 'Wren Walker' }, usages: [{ concentratePlanned: '2' }] }]);
});

test("keeps a detailer's offline work on a job through a restart", async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const detailer = await createMember(backend, owner, 'detailer');
  const { job } = await createScheduledJob(api, { assigneeId: detailer.userId });
  const page = await openApp(detailer);
  await openJob(page);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Start job' }).click();
  await page.getByRole('button', { name: 'Complete job' }).waitFor();
  await page.getByRole('textbox', { name: 'All Purpose Cleaner' }).fill('5');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Chip on the hood');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await page.getByText('Waiting to sync').waitFor();
  await page.reload();
  await openJob(page, 'In progress');
  await page.getByRole('button', { name: 'Complete job' }).click();
  await page.getByRole('button', { name: 'Complete anyway' }).click();
  await page.context().setOffline(false);

  await expect
    .poll(() => api.get<Schemas['Job']>(`/jobs/${job.id}`))
    .toMatchObject({
      status: 'completed',
      usages: [{ concentrateUsed: '5' }],
      comments: [{ text: 'Chip on the hood' }],
    });
});

test.describe('starting a job while scrolled to its comments', () => {
  async function startWithDraft(page: Page): Promise<void> {
    await openJob(page);
    await page.getByRole('textbox', { name: 'Comment' }).fill('Chip on the hood');
    await page.getByRole('button', { name: 'Start job' }).click();
    await page.getByRole('button', { name: 'Complete job' }).waitFor();
  }

  test('scrolls to the checklist', async ({ owner, api, openApp }) => {
    await createScheduledJob(api);
    const page = await openApp(owner);

    await startWithDraft(page);

    await expect(page.getByRole('checkbox', { name: 'Rinse' })).toBeInViewport();
  });

  test('keeps the unsent comment', async ({ owner, api, openApp }) => {
    await createScheduledJob(api);
    const page = await openApp(owner);

    await startWithDraft(page);

    await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Chip on the hood');
  });
});
