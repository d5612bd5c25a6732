import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildProduct, buildShop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { InventoryScreen } from './InventoryScreen';

const products = [
  buildProduct({ name: 'Pad 10', category: 'Supplies', unit: 'each', qtyOnHand: '99' }),
  buildProduct({ name: 'Pad 5', category: '', unit: 'each', qtyOnHand: '99' }),
  buildProduct({ name: 'Degreaser', qtyOnHand: '40', qtyReserved: '8', reorderLevel: '32' }),
];

function listNames() {
  return screen.getAllByText(/^(Pad \d+|Degreaser)$/).map((element) => element.props.children);
}

it('sorts by name, with numbers in numeric order', async () => {
  await renderScreen(InventoryScreen, { records: { products } });

  expect(listNames()).toEqual(['Degreaser', 'Pad 5', 'Pad 10']);
});

it('opens on the products whose available stock is at the reorder level', async () => {
  await renderScreen(InventoryScreen, { records: { products }, params: { filter: 'low' } });

  expect(listNames()).toEqual(['Degreaser']);
});

it('finds a misspelled name', async () => {
  await renderScreen(InventoryScreen, { records: { products } });

  fireEvent.changeText(screen.getByRole('searchbox'), 'degreser');

  expect(listNames()).toEqual(['Degreaser']);
});

it('filters to the products without a category', async () => {
  await renderScreen(InventoryScreen, { records: { products } });

  await press('Filters');
  await press(/No category/);

  expect(listNames()).toEqual(['Pad 5']);
});

it("converts quantities to the shop's units", async () => {
  const shops = [buildShop({ unitSystem: 'ml' })];

  await renderScreen(InventoryScreen, { records: { products, shops } });

  expect(screen.getByText('1,182.9 ml')).toBeOnTheScreen();
});

it('offers the import when there are no products', async () => {
  const { navigations } = await renderScreen(InventoryScreen);

  await press('Import CSV');

  expect(navigations).toMatchObject([{ name: 'CsvImport', params: { kind: 'inventory' } }]);
});

it('gives a detailer no way to add, reorder or import', async () => {
  await renderScreen(InventoryScreen, { records: { products }, role: 'detailer' });

  expect(
    screen.queryByRole('button', { name: /Add product|Reorder list|More actions/ }),
  ).toBeNull();
});
