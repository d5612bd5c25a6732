export const billingMutations = {};
