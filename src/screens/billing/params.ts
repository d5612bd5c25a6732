export type BillingParams = {
  Unpaid: undefined;
};
