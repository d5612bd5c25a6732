export const estimates = {
  discount: {
    label: 'Discount',
    mode: 'Discount type',
    amount: 'Amount',
    percent: 'Percent',
    amountOff: '{{amount}} off',
    overSubtotal: 'Enter no more than the subtotal, {{subtotal}}.',
  },
} as const;
