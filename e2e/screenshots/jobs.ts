import type { Page } from '@playwright/test';
import { setDeviceState } from '../support/deviceState.ts';
import { createScheduledJob } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

async function openJobs(page: Page, tabName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('radio', { name: tabName }).click();
}

async function openJob(page: Page, tabName: string, vehicleModel: string): Promise<void> {
  await openJobs(page, tabName);
  await page.getByRole('button', { name: vehicleModel }).first().click();
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

defineScenario({ name: 'list', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJobs(page, 'Upcoming');
  await capture('upcoming');
  await page.getByRole('checkbox').first().click();
  await capture('day');
  await openJobs(page, 'Completed');
  await capture('history');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openJobs(page, 'Upcoming');
  await capture('empty');
  await page.getByRole('button', { name: 'Book a job' }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await capture('new-errors');
});

defineScenario({ name: 'scheduled', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'Upcoming', 'Highlander');
  await capture('scheduled');
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await capture('schedule-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await setDeviceState(page, 'calendarPermission', 'denied');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await scrollToHeading(page, 'Schedule');
  await capture('calendar-denied');
  await page.getByRole('button', { name: 'Edit job site' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await capture('site');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit services' }).click();
  await capture('edit');
});

defineScenario({ name: 'completed', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'Completed', 'F-150');
  await capture('completed');
  await scrollToHeading(page, 'Products used');
  await capture('completed-usage');
  await page.getByRole('button', { name: 'Book again' }).click();
  await capture('book-again');
});

defineScenario({ name: 'work', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'In progress', 'Model Y');
  await capture('work');
  await page.getByRole('button', { name: 'timer for step 5' }).first().click();
  await page
    .getByRole('checkbox')
    .nth(2)
    .evaluate((step) => step.scrollIntoView());
  await capture('work-checklist');
  await page.getByRole('radio', { name: 'Mixed' }).click();
  await scrollToHeading(page, 'Products used');
  await capture('work-usage');
  await scrollToHeading(page, 'Comments');
  await capture('work-comments');
  await page.getByRole('button', { name: 'Complete job' }).click();
  await capture('work-complete');
});

defineScenario({ name: 'long', role: 'owner', shop: 'empty' }, async (context) => {
  const { page, capture, api, owner } = context;
  const { job, client, vehicle, product, service } = await createScheduledJob(api, {
    assigneeId: owner.userId,
  });
  await api.patch(`/clients/${client.id}`, {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    phone: '+44 20 7946 0958',
  });
  await api.patch(`/vehicles/${vehicle.id}`, {
    make: 'Mercedes-Benz',
    model: 'AMG GLE 63 S Coupe',
  });
  await api.patch(`/products/${product.id}`, {
    name: 'Concentrated Alkaline Traffic Film Remover',
  });
  await api.post('/jobs', {
    ...job,
    id: undefined,
    lines: [{ serviceItemId: service.id, qty: 2, unitPrice: '64250' }],
  });
  await page.reload();
  await openJobs(page, 'Upcoming, 2');
  await capture('long-list');
  await openJob(page, 'Upcoming', 'Mercedes-Benz');
  await capture('long-job');
  await scrollToHeading(page, 'Schedule');
  await capture('long-overlap');
  await scrollToHeading(page, 'Products used');
  await capture('long-usage');
});
