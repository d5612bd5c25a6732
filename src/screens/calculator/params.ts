export type CalculatorParams = {
  Calculator: { productId?: string };
};
