export type ReportParams = {
  Reports: undefined;
  DueVehicles: undefined;
};
