import { fireEvent, screen } from '@testing-library/react-native';
import type { TestRuntimeOptions } from '@test/createTestRuntime';
import { press } from '@test/press';
import { buildProduct, buildService } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ProductDetailScreen } from './ProductDetailScreen';

const product = buildProduct({ defaultDilutionN: '10' });

function renderDetail({ records, role }: TestRuntimeOptions = {}) {
  return renderScreen(ProductDetailScreen, {
    records: { products: [product], ...records },
    params: { productId: product.id },
    role,
  });
}

it('shows a detailer no cost', async () => {
  await renderDetail({ role: 'detailer' });

  expect(screen.queryByText(/\$/)).toBeNull();
});

it('gives a detailer no way to change the product', async () => {
  await renderDetail({ role: 'detailer' });

  expect(screen.queryByRole('button', { name: /Edit|Delete|Receive|Count/ })).toBeNull();
});

it('warns of negative stock', async () => {
  await renderDetail({ records: { products: [{ ...product, qtyOnHand: '-4' }] } });

  expect(screen.getByText('Stock is below zero')).toBeOnTheScreen();
});

it('offers a retry when the history cannot be loaded', async () => {
  await renderDetail();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps the cost when a receipt at another price says so', async () => {
  const { getReplica } = await renderDetail();

  await press('Receive');
  fireEvent.changeText(screen.getByLabelText('Cost per container'), '70');
  await press('Update the product’s cost', 'switch');
  await press('Add to stock');

  expect(getReplica().products.get(product.id)).toMatchObject({
    qtyOnHand: '384',
    costPerContainer: '64',
  });
});

it('deletes after a confirmation', async () => {
  const { getMutations } = await renderDetail();

  await press('Delete product');
  await press('Delete');

  expect(getMutations()).toMatchObject([{ type: 'deleteProduct' }]);
});

it('blocks the deletion while a recipe uses the product', async () => {
  const recipeLines = [{ id: 'line', productId: product.id, rtuAmount: '22', dilutionN: '10' }];
  await renderDetail({ records: { services: [buildService({ recipeLines })] } });

  await press('Delete product');

  expect(screen.getByText('Remove it from this recipe first.')).toBeOnTheScreen();
});
