import { getAxisTicks } from './chartScale.model';

it.each([
  [0, [0, 25, 50, 75, 100]],
  [299, [0, 100, 200, 300]],
  [1000, [0, 250, 500, 750, 1000]],
  [41_000, [0, 20_000, 40_000, 60_000]],
])('gives a largest value of %d the ticks %j', (maxValue, expectedTicks) => {
  expect(getAxisTicks(maxValue)).toEqual(expectedTicks);
});
