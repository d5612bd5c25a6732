export type JobParams = {
  JobDetail: { jobId: string };
  /** `sourceJobId` books that job's client, vehicle, services and address again. */
  JobCreate: {
    clientId?: string;
    vehicleId?: string;
    serviceItemIds?: string[];
    sourceJobId?: string;
    /** The shop's date (`YYYY-MM-DD`) that the form starts on. */
    date?: string;
  };
  JobEdit: { jobId: string };
  JobSite: { jobId: string };
  JobUsage: { jobId: string };
};
