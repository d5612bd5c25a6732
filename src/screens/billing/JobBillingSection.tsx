import type { ReactElement } from 'react';
import type { Job } from '@/backend/types';
import { usePermission } from '@/hooks/useMembership';
import { InvoiceCard } from './job/InvoiceCard';
import { PaymentCard } from './job/PaymentCard';
import { ProfitCard } from './job/ProfitCard';
import { VarianceCard } from './job/VarianceCard';

/** The money cards of a job's screen. A detailer gets none of them. */
export function JobBillingSection({ job }: { job: Job }): ReactElement | null {
  const canBill = usePermission('billing:manage');
  if (!canBill) return null;
  const isCompleted = job.status === 'completed';
  const isCancelled = job.status === 'cancelled';
  return (
    <>
      {(!isCancelled || Boolean(job.payments?.length)) && <PaymentCard job={job} />}
      {isCompleted && <InvoiceCard job={job} />}
      {!isCancelled && <ProfitCard job={job} />}
      {isCompleted && <VarianceCard job={job} />}
    </>
  );
}
