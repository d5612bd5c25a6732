import { buildProduct, buildShop } from '@test/records';
import type { Product } from '@/backend/types';
import {
  createBlankValues,
  createProductSchema,
  getProductChanges,
  toFormValues,
  type ProductFormValues,
} from './productForm.model';

const ounceShop = buildShop({ unitSystem: 'oz' });
const milliliterShop = buildShop({ unitSystem: 'ml' });

function parseNewProduct(values: Partial<ProductFormValues>, products: Product[] = []) {
  return createProductSchema(undefined, products, ounceShop).safeParse({
    ...createBlankValues('Wax', ounceShop),
    containerSize: { amount: '16', unit: 'oz' },
    costPerContainer: '20',
    ...values,
  });
}

function listErrors(values: Partial<ProductFormValues>, products: Product[] = []) {
  const issues = parseNewProduct(values, products).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function getChanges(product: Product, values: Partial<ProductFormValues>, shop = ounceShop) {
  const schema = createProductSchema(product, [product], shop);
  return getProductChanges(product, schema.parse({ ...toFormValues(product, shop), ...values }));
}

describe('a new product', () => {
  it.each([
    ['1', 'gal', '128', 'oz'],
    ['1', 'qt', '32', 'oz'],
    ['1', 'pt', '16', 'oz'],
    ['2,5', 'L', '2500', 'ml'],
    ['24', 'each', '24', 'each'],
  ] as const)('stores a size of %s %s as %s %s', (amount, sizeUnit, containerSize, unit) => {
    const { data } = parseNewProduct({ containerSize: { amount, unit: sizeUnit } });

    expect(data).toMatchObject({ containerSize, unit });
  });

  it('takes a quantity in containers', () => {
    const { data } = parseNewProduct({ qtyOnHand: { amount: '2.5', unit: 'bottle' } });

    expect(data?.qtyOnHand).toBe('40');
  });

  it.each<[Partial<ProductFormValues>, string]>([
    [{ name: ' ' }, 'name: This is required.'],
    [{ name: 'x'.repeat(81) }, 'name: Use 80 characters or fewer.'],
    [{ containerSize: { amount: '0', unit: 'oz' } }, 'containerSize: Enter more than 0.'],
    [
      { containerSize: { amount: '999999999', unit: 'gal' } },
      'containerSize: That amount is too large.',
    ],
    [{ costPerContainer: '-1' }, 'costPerContainer: Enter 0 or more.'],
    [{ qtyOnHand: { amount: '-1', unit: 'oz' } }, 'qtyOnHand: Enter 0 or more.'],
    [{ defaultDilutionN: '1001' }, 'defaultDilutionN: Enter 1000 or less.'],
  ])('refuses %j', (values, expectedError) => {
    expect(listErrors(values)).toEqual([expectedError]);
  });

  it('refuses a SKU in use, beside the SKU', () => {
    const products = [buildProduct({ name: 'Sealant', sku: 'PRO-1' })];

    expect(listErrors({ sku: 'pro-1' }, products)).toEqual(['sku: Sealant already has this SKU.']);
  });

  it('refuses a name in use, beside the name', () => {
    expect(listErrors({ name: 'wax' }, [buildProduct({ name: 'WAX' })])).toEqual([
      'name: You already have a product with this name. Rename it or give it a SKU.',
    ]);
  });

  it('accepts a name in use when it has a SKU', () => {
    expect(listErrors({ name: 'Wax', sku: 'WAX-16' }, [buildProduct({ name: 'Wax' })])).toEqual([]);
  });
});

describe.each([ounceShop, milliliterShop])('an untouched form in a $unitSystem shop', (shop) => {
  it.each<Partial<Product>>([
    { unit: 'oz', containerSize: '128', qtyOnHand: '253.090909' },
    { unit: 'ml', containerSize: '50', qtyOnHand: '133.333333', reorderLevel: '100' },
    { unit: 'ml', containerSize: '0.01' },
    { unit: 'each', defaultDilutionN: '0' },
    { qtyOnHand: '-16.1' },
    { costPerContainer: '1.234', category: '', defaultDilutionN: '2.5' },
  ])('changes nothing of %j', (fields) => {
    expect(getChanges(buildProduct(fields), {}, shop)).toEqual({});
  });
});

describe('an edit', () => {
  it("converts a quantity in the shop's unit to the product's", () => {
    const qtyOnHand = { amount: '1000', unit: 'ml' } as const;

    expect(getChanges(buildProduct({ unit: 'oz' }), { qtyOnHand }, milliliterShop)).toEqual({
      qtyOnHand: '33.814023',
    });
  });

  it('keeps the unit of a liquid whose size is entered in the other system', () => {
    const containerSize = { amount: '1', unit: 'L' } as const;

    expect(getChanges(buildProduct({ unit: 'oz' }), { containerSize })).toEqual({
      containerSize: '33.814023',
    });
  });

  it('sends every amount with a new unit, even one whose number is the same', () => {
    const changes = getChanges(buildProduct({ reorderLevel: '32' }), {
      kind: 'each',
      containerSize: { amount: '6', unit: 'each' },
      qtyOnHand: { amount: '2', unit: 'pack' },
      reorderLevel: { amount: '32', unit: 'each' },
    });

    expect(changes).toEqual({
      unit: 'each',
      containerSize: '6',
      qtyOnHand: '12',
      reorderLevel: '32',
    });
  });
});
