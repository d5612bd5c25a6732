import { createProduct } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'sync', role: 'owner', shop: 'empty' }, async ({ page, capture, api }) => {
  const product = await createProduct(api);
  await page.reload();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sync', exact: true }).click();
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
