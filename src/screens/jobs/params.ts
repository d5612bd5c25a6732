export type JobParams = {
  JobDetail: { jobId: string };
  JobCreate: { clientId?: string; vehicleId?: string; serviceItemIds?: string[] };
};
