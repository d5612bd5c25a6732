import { buildProduct, buildService, buildShop } from '@test/records';
import { createServiceSchema, getDraftService, toServiceValues } from './service.model';

const product = buildProduct({ unit: 'oz' });
const service = buildService({
  recipeLines: [{ id: 'line', productId: product.id, rtuAmount: '32', dilutionN: '0' }],
  sizeOverrides: [{ sizeId: 'suv', price: '180', durationMin: null, usageFactor: '1.2' }],
});
const context = {
  shop: buildShop({ unitSystem: 'ml' }),
  products: new Map([[product.id, product]]),
};
const schema = createServiceSchema(context);
const values = toServiceValues(service, context);

function withAmount(amount: string) {
  return { ...values, recipeLines: values.recipeLines.map((line) => ({ ...line, amount })) };
}

function withSizePrices(price: string) {
  return { ...values, sizes: values.sizes.map((size) => ({ ...size, price })) };
}

describe('a recipe in a shop whose unit differs from the product', () => {
  it("shows the amount in the shop's unit", () => {
    expect(values.recipeLines).toMatchObject([{ amount: '946.35' }]);
  });

  it('saves an untouched line exactly as it was', () => {
    expect(schema.parse(values).recipeLines).toMatchObject([{ rtuAmount: '32', dilutionN: '0' }]);
  });

  it("saves a typed amount in the product's unit", () => {
    expect(schema.parse(withAmount('500,0')).recipeLines).toMatchObject([
      { rtuAmount: '16.907011' },
    ]);
  });

  it('reports a blank amount at its own field', () => {
    expect(schema.safeParse(withAmount('')).error?.issues).toMatchObject([
      { path: ['recipeLines', 0, 'amount'] },
    ]);
  });
});

describe('vehicle sizes', () => {
  it('saves only the sizes that differ', () => {
    expect(schema.parse(values).sizeOverrides).toEqual([
      { sizeId: 'suv', price: '180', durationMin: null, usageFactor: '1.2' },
    ]);
  });

  it('ignores the hidden fields once they are switched off', () => {
    expect(schema.parse({ ...withSizePrices('abc'), hasSizes: false }).sizeOverrides).toEqual([]);
  });
});

describe('getDraftService', () => {
  it('counts half-typed fields as zero or absent', () => {
    expect(getDraftService({ ...withAmount('x'), price: '' }, context)).toMatchObject({
      price: '0',
      recipeLines: [],
    });
  });
});
