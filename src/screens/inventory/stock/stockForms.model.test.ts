import { buildProduct } from '@test/records';
import { createCountSchema, createReceiptSchema, toCountValues } from './stockForms.model';

describe('a receipt', () => {
  const schema = createReceiptSchema(
    buildProduct({ containerSize: '128', costPerContainer: '64' }),
  );
  const values = { containerCount: '2', costPerContainer: '31.99', shouldUpdateCost: true };

  it('converts containers to a quantity and a total', () => {
    const { delta, totalCost } = schema.parse(values);

    expect([delta, totalCost.toFixed()]).toEqual(['256', '63.98']);
  });

  it('sees no cost change in trailing zeros', () => {
    expect(schema.parse({ ...values, costPerContainer: '64.00' }).isCostChanged).toBe(false);
  });

  it.each(['0', '-1', '', '999999999'])('refuses %j containers', (containerCount) => {
    const { error } = schema.safeParse({ ...values, containerCount });

    expect(error?.issues).toMatchObject([{ path: ['containerCount'] }]);
  });
});

describe('a count', () => {
  it('starts from the stock on record', () => {
    expect(toCountValues(buildProduct({ qtyOnHand: '300' }), 'oz')).toEqual({
      fullCount: '2',
      remainder: { amount: '44', unit: 'oz' },
    });
  });

  it('starts from 0 when the stock is negative', () => {
    expect(toCountValues(buildProduct({ qtyOnHand: '-300' }), 'oz')).toEqual({
      fullCount: '0',
      remainder: { amount: '0', unit: 'oz' },
    });
  });

  it("keeps the exact quantity when untouched, though the shop's unit rounds it", () => {
    const product = buildProduct({ unit: 'oz', qtyOnHand: '253.090909' });

    const count = createCountSchema(product, 'ml').parse(toCountValues(product, 'ml'));

    expect(count.countedQty).toBe('253.090909');
  });

  it('adds a fraction of a container to the full ones', () => {
    const schema = createCountSchema(buildProduct({ unit: 'ml', containerSize: '50' }), 'oz');

    const count = schema.parse({ fullCount: '3', remainder: { amount: '0.25', unit: 'bottle' } });

    expect(count.countedQty).toBe('162.5');
  });
});
