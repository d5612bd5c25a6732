import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { calculateClientBalance } from '@domain/payments';
import { DetailRow } from '@/components/common/DetailRow';
import { Pill } from '@/components/common/Pill';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getUnpaidJobs } from './history/billingQueries';
import { listClientJobs, type JobHistory } from './history/storedJobs';
import { useJobHistoryQuery } from './history/useJobHistoryQuery';
import { UnpaidJobRow } from './list/UnpaidJobRow';

const MAX_ROW_COUNT = 5;

/** Renders nothing for a client who has had no job. */
export function ClientBalanceSection({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const loadedJobs = useReplica(
    useShallow(({ jobs }) => [...jobs.values()].filter((job) => job.clientId === clientId)),
  );
  const result = useJobHistoryQuery(
    useCallback(
      async (history: JobHistory) => {
        const { currency } = history.shop;
        const jobs = await listClientJobs({ ...history, pendingJobs: loadedJobs }, clientId);
        if (jobs.length === 0) return null;
        return {
          clientId,
          ...calculateClientBalance(jobs, currency),
          unpaidJobs: getUnpaidJobs(jobs, currency),
        };
      },
      [clientId, loadedJobs],
    ),
  );
  if (result?.clientId !== clientId) return null;

  const { owed, deposits, credit, unpaidJobs } = result;
  return (
    <SectionCard title={t('client.title')} icon={Wallet} isDivided>
      <Stack padding="lg" gap="sm">
        <DetailRow
          variant="total"
          label={t('client.owed')}
          value={
            owed.gt(0) ? format.money(owed) : <Pill label={t('client.settled')} tone="success" />
          }
        />
        {deposits.gt(0) && (
          <DetailRow label={t('client.deposits')} value={format.money(deposits)} />
        )}
        {credit.gt(0) && <DetailRow label={t('totals.credit')} value={format.money(credit)} />}
      </Stack>
      {unpaidJobs.slice(0, MAX_ROW_COUNT).map((job) => (
        <UnpaidJobRow key={job.id} variant="plain" job={job} />
      ))}
    </SectionCard>
  );
}
