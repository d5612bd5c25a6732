export type InspectionParams = {
  Inspection: { jobId: string };
};
