import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'activity', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Activity');
  await page.getByText('Maya Torres').last().waitFor();
  await capture('activity');
});

defineScenario(
  { name: 'detailer team', role: 'detailer', shop: 'demo' },
  async ({ page, capture }) => {
    await openDestination(page, 'Team');
    await capture('team-detailer');
    await clickButton(page, 'Back');
    await openDestination(page, 'Activity');
    await page.getByRole('heading', { name: 'Today' }).waitFor();
    await capture('activity-detailer');
  },
);

defineScenario({ name: 'team', role: 'owner', shop: 'demo' }, async ({ page, api, capture }) => {
  await api.post('/invitations', { email: 'jordan@shine-works.example', role: 'detailer' });
  await page.reload();
  await openDestination(page, 'Team');
  await page.getByText('Has not joined yet').waitFor();
  await capture('team');
  await clickButton(page, /detailer@shine-works/);
  await capture('member-actions');
  await clickDialogButton(page, 'Hand over the shop');
  await capture('hand-over');
  await clickDialogButton(page, 'Cancel');
  await clickButton(page, 'Invite someone');
  await page.getByLabel('Email', { exact: true }).fill('manager@shine-works.example');
  await clickButton(page, 'Send invitation');
  await page.getByText('already on your team').waitFor();
  await capture('invite-error');
});

defineScenario({ name: 'solo', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Team');
  await capture('team-solo');
  await page.context().setOffline(true);
  await clickButton(page, 'Invite someone');
  await capture('invite-offline');
  await clickDialogButton(page, 'Close');
  await clickButton(page, 'Back');
  await openDestination(page, 'Activity');
  await page.getByText('Activity could not be loaded').waitFor();
  await capture('activity-offline');
});

defineScenario({ name: 'loading', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.route('**/api/activity*', () => {});
  await openDestination(page, 'Activity');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('activity-loading');
});
