import { buildJob, buildProduct } from '@test/records';
import {
  createUsageScale,
  getUsageDilutionN,
  toConcentrateAmount,
  toDisplayAmount,
} from './usage.model';

describe('getUsageDilutionN', () => {
  const product = buildProduct({ defaultDilutionN: '4' });

  function buildLines(...mixes: [rtuAmount: string, dilutionN: string][]) {
    const recipeLines = mixes.map(([rtuAmount, dilutionN]) => ({
      id: dilutionN,
      productId: product.id,
      rtuAmount,
      dilutionN,
    }));
    return buildJob().lines.map((line) => ({ ...line, recipeLines }));
  }

  it("gives the recipe's ratio exactly", () => {
    expect(getUsageDilutionN(buildLines(['32', '10']), product).toFixed()).toBe('10');
  });

  it('gives the overall ratio of two mixes', () => {
    const lines = buildLines(['6', '5'], ['21', '20']);

    expect(getUsageDilutionN(lines, product).toFixed()).toBe('12.5');
  });

  it('gives the default ratio of an unplanned product', () => {
    expect(getUsageDilutionN([], product).toFixed()).toBe('4');
  });
});

describe('a usage scale', () => {
  it('stores 32 oz mixed at 1:10 as 2.909091 oz of concentrate', () => {
    expect(toConcentrateAmount('32', createUsageScale('oz', 'oz', '10'))).toBe('2.909091');
  });

  it('shows 2.909091 oz of concentrate as 32 oz mixed at 1:10', () => {
    expect(toDisplayAmount('2.909091', createUsageScale('oz', 'oz', '10'))).toBe('32');
  });

  it("converts the shop's ml to the product's oz", () => {
    expect(toConcentrateAmount('100', createUsageScale('oz', 'ml', '0'))).toBe('3.381402');
  });
});
