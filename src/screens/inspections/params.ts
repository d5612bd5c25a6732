export type InspectionParams = {
  Inspection: { jobId: string };
  InspectionSign: { jobId: string };
};
