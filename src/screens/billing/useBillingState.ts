import { useMembership } from '@/hooks/useMembership';
import { useToday } from '@/hooks/useToday';
import { getBillingState } from './billing.view';
import type { BilledJob } from './history/storedJobs';

export function useBillingState(job: BilledJob): ReturnType<typeof getBillingState> {
  return getBillingState(job, useMembership().shop.currency, useToday());
}
