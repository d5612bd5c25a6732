import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildProduct, buildShop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ProductEditScreen } from './ProductEditScreen';

function renderEditor() {
  const product = buildProduct({ unit: 'oz', qtyOnHand: '253.090909' });
  return renderScreen(ProductEditScreen, {
    records: { products: [product], shops: [buildShop({ unitSystem: 'ml' })] },
    params: { productId: product.id },
  });
}

it('closes without a write when nothing was touched', async () => {
  const { getMutations, isClosed } = await renderEditor();

  await press('Save');

  expect([isClosed(), getMutations()]).toEqual([true, []]);
});

it('sends only the edited field', async () => {
  const { getReplica, getMutations } = await renderEditor();
  const [id] = getReplica().products.keys();

  fireEvent.changeText(screen.getByLabelText('Brand'), 'Northline');
  await press('Save');

  expect(getMutations().map(({ payload }) => payload)).toEqual([
    { id, changes: { brand: 'Northline' } },
  ]);
});

it('needs the three amounts again after a change to pieces', async () => {
  await renderEditor();

  await press('Pieces (each)', 'radio');
  await press('Save');

  expect(screen.getAllByText('This is required.')).toHaveLength(3);
});

it('restores the amounts when the unit is changed back', async () => {
  const { getMutations, isClosed } = await renderEditor();

  await press('Pieces (each)', 'radio');
  await press('Volume (oz, ml)', 'radio');
  await press('Save');

  expect([isClosed(), getMutations()]).toEqual([true, []]);
});

it('asks before discarding an edited amount', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Reorder level'), '5');
  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
