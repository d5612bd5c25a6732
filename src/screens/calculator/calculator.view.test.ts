import { calculateResult, createInitialInputs, type CalculatorInputs } from './calculator.view';
import type { MixMode } from './mix.model';
import type { Volume } from './presets';

function calculate(mode: MixMode, volume: Volume, inputs: Partial<CalculatorInputs>) {
  const volumes = { fillBottle: volume, addToWater: volume };
  return calculateResult({ ...createInitialInputs('oz'), mode, volumes, ...inputs }, null, 'oz');
}

const GALLON: Volume = { amount: '1', unit: 'gal' };

it.each([
  ['fillBottle', '32', '4', '6.40', '25.60'],
  ['fillBottle', '30', '2', '10.00', '20.00'],
  ['fillBottle', '128', '32', '3.88', '124.12'],
  ['fillBottle', '128', '4', '25.60', '102.40'],
  ['fillBottle', '32', '0', '32.00', '0.00'],
  ['addToWater', '128', '4', '32.00', '128.00'],
] as const)(
  '%s with %s oz at 1:%s takes %s oz of product and %s oz of water',
  (mode, amount, ratio, ...expected) => {
    const { mix } = calculate(mode, { amount, unit: 'oz' }, { ratio });

    expect([mix?.concentrate.toFixed(2), mix?.water.toFixed(2)]).toEqual(expected);
  },
);

it('costs a mixed gallon from a manual price and size', () => {
  const inputs = { ratio: '256', manualPrice: '12.30', manualSize: GALLON };

  expect(calculate('fillBottle', GALLON, inputs).mixCost?.toFixed(3)).toBe('0.048');
});

it('costs all the product that is added to water', () => {
  const inputs = { ratio: '4', manualPrice: '64', manualSize: GALLON };

  expect(calculate('addToWater', GALLON, inputs).mixCost?.toFixed(2)).toBe('16.00');
});

it('costs a mix in ml of a product stored in oz', () => {
  const container = { containerSize: '128', costPerContainer: '64', unit: 'oz' } as const;

  const { mixCost } = calculateResult(createInitialInputs('ml'), container, 'ml');

  expect(mixCost?.toFixed(2)).toBe('1.54');
});

it('refuses to add neat product to water', () => {
  expect(calculate('addToWater', GALLON, { ratio: '0' })).toMatchObject({
    mix: null,
    errors: { ratio: 'Adding to water needs a ratio above 0.' },
  });
});

it('gives no cost for a container size of 0', () => {
  const inputs = { manualPrice: '64', manualSize: { ...GALLON, amount: '0' } };

  expect(calculate('fillBottle', GALLON, inputs)).toMatchObject({
    mixCost: null,
    errors: { manualSize: 'Enter more than 0.' },
  });
});

it('gives neither a mix nor an error for a blank ratio', () => {
  expect(calculate('fillBottle', GALLON, { ratio: '' })).toMatchObject({
    mix: null,
    errors: { ratio: undefined },
  });
});
