import type { Page } from '@playwright/test';
import type { Schemas } from '../dev/api/apiClient.ts';
import { openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { openJobs } from './support/jobScreens.ts';
import { createProduct } from './support/records.ts';

async function openNewService(page: Page): Promise<void> {
  await openDestination(page, 'Services');
  await page.getByRole('button', { name: 'Add service' }).click();
}

test('acceptance check 5: a 150 service with 32 oz at 1:10 shows cost 1.45 and margin 99.0%', async ({
  owner,
  api,
  openApp,
}) => {
  await createProduct(api, { containerSize: '128', costPerContainer: '64' });
  const page = await openApp(owner);
  await openNewService(page);

  await page.getByRole('textbox', { name: 'Name' }).fill('Full Detail');
  await page.getByRole('textbox', { name: 'Price' }).fill('150');
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('button', { name: /^All Purpose Cleaner/ }).click();
  await page.getByRole('textbox', { name: 'Ready to use' }).fill('32');
  await page.getByRole('textbox', { name: 'Dilution' }).fill('10');

  await expect(page.getByRole('group', { name: 'Product cost, $1.45' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Margin, 99.0%' })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Full Detail/ })).toHaveText(
    /\$150\.00.*Cost \$1\.45.*Margin 99\.0%/,
  );
  await expect
    .poll(() => api.list<Schemas['Service']>('/services'))
    .toMatchObject([{ price: '150', recipeLines: [{ rtuAmount: '32', dilutionN: '10' }] }]);
});

test('a service and its product, created from their pickers, are chosen on return', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await openJobs(page);
  await page.getByRole('button', { name: 'Book a job' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('button', { name: 'New service' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hand Wash');
  await page.getByRole('textbox', { name: 'Price' }).fill('60');

  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('button', { name: 'New product' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Car Shampoo');
  await page.getByRole('textbox', { name: 'Container size' }).fill('128');
  await page.getByRole('textbox', { name: 'Cost per container' }).fill('64');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('textbox', { name: 'Ready to use' }).fill('4');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Hand Wash/ })).toContainText('1 × $60.00');
  await expect(page.getByRole('group', { name: 'Product cost, $2.00' })).toBeVisible();
});

test('an SOP that is written from the service editor is linked to the service', async ({
  owner,
  api,
  openApp,
}) => {
  const page = await openApp(owner);
  await openNewService(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Hand Wash');
  await page.getByRole('textbox', { name: 'Price' }).fill('60');

  await page.getByRole('button', { name: /^SOP/ }).click();
  await page.getByRole('button', { name: 'New SOP' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Two-Bucket Wash');
  await page.getByRole('textbox', { name: 'Step 1', exact: true }).fill('Rinse');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'SOP, Two-Bucket Wash' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => api.list('/services')).toMatchObject([{ sopId: expect.any(String) }]);
});
