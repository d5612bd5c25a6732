export const inventory = {
  picker: {
    title: 'Choose a product',
    create: 'New product',
    empty: 'Products in your inventory appear here.',
  },
} as const;
