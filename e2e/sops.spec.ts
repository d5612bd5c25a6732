import type { ApiClient, Schemas } from '../dev/api/apiClient.ts';
import { drawSeats } from '../dev/demo/photos/scenes.ts';
import { uploadPhoto } from '../dev/demo/photos/uploadPhoto.ts';
import { createMember } from './support/accounts.ts';
import { choosePhoto } from './support/choosePhoto.ts';
import { openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function getSteps(api: ApiClient) {
  const [sop] = await api.list<Schemas['Sop']>('/sops');
  return sop?.steps ?? [];
}

test('uploads an SOP and its step photo that were written offline', async ({
  owner,
  api,
  openApp,
}) => {
  const page = await openApp(owner);
  await page.context().setOffline(true);
  await openDestination(page, 'SOPs');
  await page.getByRole('button', { name: 'Add SOP' }).click();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Wheels');
  await page.getByRole('textbox', { name: 'Step 1', exact: true }).fill('Spray and let it dwell');
  await page.getByRole('textbox', { name: 'Time for step 1' }).fill('3');
  await page.getByRole('button', { name: 'Add a photo to step 1' }).click();
  await choosePhoto(page.getByRole('button', { name: 'Take photo' }));
  await page.getByRole('img', { name: 'Photo of step 1' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Photo of step 1, Pending' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Photo of step 1', exact: true })).toBeVisible();
  await expect
    .poll(() => getSteps(api))
    .toMatchObject([{ text: 'Spray and let it dwell', minutes: 3 }]);
  const [step] = await getSteps(api);
  expect((await api.request('GET', `/photos/${step?.photoKey}`)).status).toBe(200);
});

test('reorders steps by dragging', async ({ owner, api, openApp }) => {
  await api.post('/sops', {
    title: 'Wash',
    steps: [{ text: 'Dry' }, { text: 'Foam' }, { text: 'Rinse' }],
  });
  const page = await openApp(owner);
  await openDestination(page, 'SOPs');
  await page.getByRole('button', { name: /^Wash/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Reorder' }).click();

  const findHandle = (number: string) =>
    page.getByText(number, { exact: true }).filter({ visible: true });
  // The list ignores touches until it has measured its rows and positioned them absolutely.
  const firstRow = page.locator('[style*="position: absolute"]').filter({ hasText: /^1Dry$/ });
  await firstRow.first().waitFor({ state: 'attached' });
  const lastHandleBox = await findHandle('3').boundingBox();
  await findHandle('1').hover();
  const restingWidth = (await findHandle('1').boundingBox())?.width ?? 0;
  await page.mouse.down();
  // A row grows when it has been picked up.
  await expect
    .poll(async () => (await findHandle('1').boundingBox())?.width)
    .toBeGreaterThan(restingWidth);
  await page.mouse.move(lastHandleBox?.x ?? 0, (lastHandleBox?.y ?? 0) + 30, { steps: 30 });
  // Like a user, release once the rows have made room, which takes the list a few frames.
  await expect
    .poll(async () => (await findHandle('3').boundingBox())?.y)
    .toBeLessThan((lastHandleBox?.y ?? 0) - 30);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => getSteps(api))
    .toMatchObject([{ text: 'Foam' }, { text: 'Rinse' }, { text: 'Dry' }]);
});

test('shows a detailer a step photo offline that they never opened', async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const photoKey = await uploadPhoto(api, drawSeats('clean'));
  await api.post('/sops', { title: 'Seats', steps: [{ text: 'Condition', photoKey }] });
  const page = await openApp(await createMember(backend, owner, 'detailer'));
  await expect
    .poll(() => page.evaluate((key) => caches.match(`/${key}`).then(Boolean), photoKey))
    .toBe(true);

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('tab', { name: 'SOPs' }).click();
  await page.getByRole('button', { name: /^Seats/ }).click();

  await expect(page.getByRole('img', { name: 'Photo of step 1' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
