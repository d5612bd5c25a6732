import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from '@domain/permissions';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { CalculatorScreen } from './CalculatorScreen';

const product = buildProduct({ defaultDilutionN: '4' });

function renderCalculator(role: Role) {
  return renderScreen(CalculatorScreen, {
    records: { products: [product] },
    params: { productId: product.id },
    role,
  });
}

it("starts at the product's default dilution", async () => {
  await renderCalculator('owner');

  expect(screen.getByRole('img', { name: '6.4 oz product + 25.6 oz water' })).toBeOnTheScreen();
});

it('saves the chosen ratio as the default', async () => {
  const { getReplica } = await renderCalculator('owner');

  await press('1:20', 'radio');
  await press('Save as default dilution');

  expect(getReplica().products.get(product.id)?.defaultDilutionN).toBe('20');
});

it('shows the profit on the price charged', async () => {
  await renderCalculator('owner');

  fireEvent.changeText(screen.getByLabelText('Price charged for this mix'), '10');

  expect(screen.getByText('$6.80')).toBeOnTheScreen();
});

it("costs a detailer's mix from the price that they type", async () => {
  await renderCalculator('detailer');

  fireEvent.changeText(screen.getByLabelText('Container price'), '32');

  expect(screen.getByText('$0.0500 per oz')).toBeOnTheScreen();
});

it('gives a detailer neither the profit nor the default', async () => {
  await renderCalculator('detailer');

  fireEvent.changeText(screen.getByLabelText('Container price'), '32');
  await press('1:20', 'radio');

  expect(screen.queryByText(/Price charged|Save as default/)).toBeNull();
});
