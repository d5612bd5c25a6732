export const calculator = {
  title: 'Dilution calculator',
  product: {
    label: 'Product',
    placeholder: 'Choose a product',
    none: 'No product: enter a price and size',
  },
  mode: {
    label: 'Way of mixing',
    fillBottle: 'Fill a bottle',
    addToWater: 'Add to water',
  },
  mix: {
    product: 'Product',
    water: 'Water',
    summary: '{{product}} product + {{water}} water',
    total: 'Makes {{total}} at {{ratio}}',
    incomplete: 'Enter a ratio and an amount',
  },
  ratio: {
    label: 'Ratio',
    presets: 'Common ratios',
    needsWater: 'Adding to water needs a ratio above 0.',
  },
  volume: {
    fillBottle: 'Bottle size',
    addToWater: 'Water',
    presets: 'Common amounts',
  },
  costs: {
    price: 'Container price',
    size: 'Container size',
    needsPrice: 'Enter what one container costs to see the cost of this mix.',
    amount: 'Uses {{amount}} of concentrate. Water is free.',
    concentrate: 'Concentrate',
    rtu: 'Ready to use',
    mix: 'Cost of this mix',
  },
  profit: {
    priceCharged: 'Price charged for this mix',
    profit: 'Profit',
    margin: 'Margin',
  },
  defaultDilution: {
    save: 'Save as default dilution',
    current: '{{ratio}} is this product’s default',
  },
} as const;
