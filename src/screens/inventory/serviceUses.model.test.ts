import { buildProduct, buildService } from '@test/records';
import { listServiceUses } from './serviceUses.model';

function getUse(stock: { qtyOnHand: string; qtyReserved?: string }, rtuAmounts: string[]) {
  const product = buildProduct(stock);
  const recipeLines = rtuAmounts.map((rtuAmount, index) => ({
    id: `line-${index}`,
    productId: product.id,
    rtuAmount,
    dilutionN: '10',
  }));
  return listServiceUses(product, [buildService({ recipeLines })])[0];
}

it('counts the whole jobs that the available stock covers', () => {
  expect(getUse({ qtyOnHand: '25', qtyReserved: '4' }, ['22'])?.coveredJobCount).toBe(10);
});

it('adds up two recipe lines of one product', () => {
  expect(getUse({ qtyOnHand: '25' }, ['22', '11'])?.concentratePerJob).toBe('3');
});

it('covers no jobs with negative stock', () => {
  expect(getUse({ qtyOnHand: '-25' }, ['22'])?.coveredJobCount).toBe(0);
});

it('gives no count for a recipe amount of 0', () => {
  expect(getUse({ qtyOnHand: '25' }, ['0'])?.coveredJobCount).toBeNull();
});
