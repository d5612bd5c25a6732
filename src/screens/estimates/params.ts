import type { EstimateStatus } from '@domain/estimates';

export type EstimateParams = {
  Estimates: { status?: EstimateStatus };
  EstimateDetail: { estimateId: string };
  EstimateEdit: { estimateId?: string; clientId?: string; vehicleId?: string };
};
