import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { createProduct } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';
import { signInWithCode } from '../support/signInScreens.ts';

defineScenario({ name: 'sync', role: 'owner', shop: 'empty' }, async ({ page, capture, api }) => {
  const product = await createProduct(api);
  await page.reload();
  await openDestination(page, 'Sync');
  await page.getByText('Everything is saved').waitFor();
  await capture('up-to-date');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page.getByRole('button', { name: 'All Purpose Cleaner' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Receive/ }).click();
  await page.getByRole('button', { name: 'Add to stock' }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByText('Waiting to send').waitFor();
  await page.getByText('Received 1 × 1 gal').waitFor({ state: 'hidden' });
  await capture('offline');

  await api.patch(`/products/${product.id}`, {
    unit: 'each',
    containerSize: '1',
    qtyOnHand: '2',
    reorderLevel: '0',
  });
  await page.context().setOffline(false);
  await page.getByText('Needs your attention').waitFor();
  await capture('not-saved');

  await clickButton(page, 'Back');
  await capture('not-saved-banner');
  await clickButton(page, 'Back');
  await openDestination(page, 'Settings');
  await clickButton(page, 'Sign out');
  await capture('sign-out-unsent');
  await clickDialogButton(page, 'Cancel');
  await api.post('/auth/logout');
  await page.getByText('Your session has ended').waitFor();
  await capture('session-ended');
});

defineScenario(
  { name: 'first sync', role: 'newUser', shop: 'empty' },
  async ({ page, capture }) => {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await page.route('**/api/sync*', (route) => failure.then(() => route.abort()));
    await page.getByRole('textbox', { name: 'Shop name' }).fill('Shine Works');
    await page.getByRole('button', { name: 'Create shop' }).click();
    await page.getByText('Getting your shop ready').waitFor();
    await capture('first-sync');

    failRequests();
    await page.getByText('Your shop could not be downloaded').waitFor();
    await capture('first-sync-failed');
  },
);

defineScenario(
  { name: 'download', role: 'signedOut', shop: 'empty' },
  async ({ page, backend, owner, capture }) => {
    // The first page claims that more records follow, and the request for them gets no answer.
    await page.route('**/api/sync?cursor=*', () => {});
    await page.route('**/api/sync', async (route) => {
      const response = await route.fetch();
      const json = { ...(await response.json()), hasMore: true, totalCount: 5 };
      await route.fulfill({ response, json });
    });
    await signInWithCode(page, backend, owner.email);
    await page.getByText(/^Getting your shop ready · /).waitFor();
    for (const tab of ['Home', 'Jobs', 'Clients', 'Inventory']) {
      await page.getByRole('tab', { name: tab }).click();
      await capture(`downloading-${tab.toLowerCase()}`);
    }
    await clickButton(page, 'View');
    await capture('downloading');
  },
);

defineScenario({ name: 'crash', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  // The crash is deliberate, so its report must not fail the scenario.
  await page.evaluate('window.reportError = () => {}');
  await page.route('**/api/activity*', async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { items: [null] } });
  });
  await openDestination(page, 'Activity');
  await page.getByText('Your saved work is safe').waitFor();
  await capture('crash');
  await clickButton(page, 'Retry');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
});
