import type { EstimateStatus } from '@domain/estimates';

export type EstimateParams = {
  Estimates: { status?: EstimateStatus };
  EstimateDetail: { estimateId: string };
  /** `estimateId` edits an estimate, and `sourceId` starts a new one as a copy of another. */
  EstimateEdit: { estimateId?: string; sourceId?: string; clientId?: string; vehicleId?: string };
};
