import { describe, expect, it } from 'vitest';
import { createJobPlan, withJobLines, withoutJobLine, withUsage, type Catalog } from './jobPlan.ts';

function createService(rtuAmount: string, dilutionN: string) {
  const recipeLines = [{ id: 'recipe-line', productId: 'cleaner', rtuAmount, dilutionN }];
  return { name: '', price: '100', durationMin: 60, sopId: 'wash', sizeOverrides: [], recipeLines };
}

function createLine(serviceItemId: string, qty = 1) {
  return { id: `${serviceItemId}-line`, serviceItemId, description: '', qty, unitPrice: '100' };
}

const catalog: Catalog = {
  services: new Map([
    ['interior', createService('22', '10')],
    ['engine', createService('18', '5')],
  ]),
  sops: new Map([['wash', { id: 'wash', title: 'Wash', steps: [] }]]),
  products: new Map([['cleaner', { containerSize: '128', costPerContainer: '64' }]]),
};

const interiorPlan = createJobPlan([createLine('interior')], null, catalog);
const enginePlan = createJobPlan([createLine('engine')], null, catalog);

describe('createJobPlan', () => {
  it('lists an SOP that two services share once', () => {
    const plan = createJobPlan([createLine('interior'), createLine('engine')], null, catalog);

    expect(plan.sops).toEqual([{ id: 'wash', title: 'Wash', steps: [] }]);
  });

  it('sums one product over ratios and quantities', () => {
    const plan = createJobPlan([createLine('interior', 2), createLine('engine')], null, catalog);

    expect(plan.usages).toMatchObject([{ concentratePlanned: '7', concentrateUsed: '7' }]);
  });
});

describe('withJobLines', () => {
  it('keeps the copy of an SOP that was edited since', () => {
    const sops = [{ id: 'wash', title: 'Edited', steps: [] }];

    const plan = withJobLines(interiorPlan, { ...enginePlan, sops });

    expect(plan.sops).toMatchObject([{ title: 'Wash' }]);
  });

  it('keeps an entered usage amount while the plan grows', () => {
    const usage = { productId: 'cleaner', concentrateUsed: '1' };
    const usages = withUsage(interiorPlan.usages, usage, catalog.products);

    const plan = withJobLines({ ...interiorPlan, usages }, enginePlan);

    expect(plan.usages).toMatchObject([{ concentratePlanned: '5', concentrateUsed: '1' }]);
  });
});

describe('withoutJobLine', () => {
  it('drops the SOP and the planned usage of the line', () => {
    const plan = withoutJobLine(interiorPlan, 'interior-line');

    expect(plan).toEqual({ lines: [], sops: [], usages: [] });
  });

  it('keeps an SOP that another line still uses', () => {
    const plan = withJobLines(interiorPlan, enginePlan);

    expect(withoutJobLine(plan, 'interior-line').sops).toHaveLength(1);
  });

  it('keeps an entered usage amount, since the product was used', () => {
    const usage = { productId: 'cleaner', concentrateUsed: '1' };
    const usages = withUsage(interiorPlan.usages, usage, catalog.products);

    const plan = withoutJobLine({ ...interiorPlan, usages }, 'interior-line');

    expect(plan.usages).toMatchObject([{ concentratePlanned: '0', concentrateUsed: '1' }]);
  });
});

describe('withUsage', () => {
  it('adds an unplanned product at its current unit cost', () => {
    const usages = withUsage([], { productId: 'cleaner', concentrateUsed: '3' }, catalog.products);

    expect(usages).toMatchObject([
      { concentratePlanned: '0', concentrateUsed: '3', unitCost: '0.5' },
    ]);
  });
});
