export type ActivityParams = {
  Activity: undefined;
};
