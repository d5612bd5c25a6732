import { EMPTY_REPLICA, mergeChanges } from '@/sync/replica';
import { buildProduct, buildService } from '@test/records';
import { calculateEstimateCosts } from './estimateCosts.model';

/** The service takes 2 oz of concentrate at 0.50 an ounce, or 3 oz on a truck. 5 oz are available. */
function calculateCosts(qty: number, sizeId: string | null) {
  const product = buildProduct({ qtyOnHand: '8', qtyReserved: '3' });
  const service = buildService({
    recipeLines: [{ id: 'recipe', productId: product.id, rtuAmount: '22', dilutionN: '10' }],
    sizeOverrides: [{ sizeId: 'truck', price: null, durationMin: null, usageFactor: '1.5' }],
  });
  const line = { id: 'line', serviceItemId: service.id, description: '', qty, unitPrice: '150' };
  const replica = mergeChanges(EMPTY_REPLICA, { products: [product], services: [service] });
  return calculateEstimateCosts([line], sizeId, replica);
}

describe('calculateEstimateCosts', () => {
  it("multiplies the product cost by the quantity and the size's usage factor", () => {
    expect(calculateCosts(2, 'truck').productCost.toFixed()).toBe('3');
  });

  it('reports no shortage while the available stock covers the work', () => {
    expect(calculateCosts(2, null).shortages).toEqual([]);
  });

  it('counts reserved stock as unavailable', () => {
    const [shortage] = calculateCosts(3, null).shortages;

    expect([shortage?.neededQty, shortage?.availableQty.toFixed()]).toEqual(['6', '5']);
  });
});
