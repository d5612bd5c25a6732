import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildShop, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ShopSettingsScreen } from './ShopSettingsScreen';

async function saveAndGetChanges(view: Awaited<ReturnType<typeof renderScreen>>) {
  await press('Save');
  await waitFor(() => expect(view.isClosed()).toBe(true));
  return view.getMutations().map(({ payload }) => payload);
}

it('queues only the changed settings', async () => {
  const view = await renderScreen(ShopSettingsScreen);

  fireEvent.changeText(screen.getByLabelText('Tax rate'), '8,25');

  expect(await saveAndGetChanges(view)).toEqual([
    { id: expect.any(String), changes: { taxRate: '8.25' } },
  ]);
});

it('confirms a name under review when it is saved unchanged', async () => {
  const shop = buildShop({ needsNameReview: true });
  const view = await renderScreen(ShopSettingsScreen, { records: { shops: [shop] } });

  await saveAndGetChanges(view);

  expect(view.getReplica().shops.get(shop.id)?.needsNameReview).toBe(false);
});

it('keeps the id of a renamed vehicle size', async () => {
  const shop = buildShop({ vehicleSizes: [{ id: 'car', name: 'Car' }] });
  const view = await renderScreen(ShopSettingsScreen, { records: { shops: [shop] } });

  fireEvent.changeText(screen.getByLabelText('Size 1'), 'Sedan');

  expect(await saveAndGetChanges(view)).toMatchObject([
    { changes: { vehicleSizes: [{ id: 'car', name: 'Sedan' }] } },
  ]);
});

it('refuses two vehicle sizes with one name', async () => {
  await renderScreen(ShopSettingsScreen);

  fireEvent.changeText(screen.getByLabelText('Size 2'), 'car');
  await press('Save');

  expect(await screen.findByText('Another size has this name.')).toBeOnTheScreen();
});

it('removes a vehicle size only when no vehicle has it', async () => {
  const vehicles = [buildVehicle({ sizeId: 'car' })];
  await renderScreen(ShopSettingsScreen, { records: { vehicles } });

  await press('Remove size 2');
  await press('Remove size 1');

  expect(screen.getAllByLabelText(/^Size \d/).map(({ props }) => props.value)).toEqual([
    'Car',
    'Truck',
    'Van',
  ]);
});
