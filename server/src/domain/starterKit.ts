/** The currencies that are close enough to the US dollar for the same example figures. */
const EXAMPLE_PRICE_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'EUR', 'GBP', 'CHF'];

/** In any other currency the starter kit's prices and costs are 0, for the shop to fill in. */
export function hasExamplePrices(currency: string): boolean {
  return EXAMPLE_PRICE_CURRENCIES.includes(currency);
}
