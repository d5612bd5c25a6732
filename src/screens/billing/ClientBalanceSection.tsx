import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { calculateClientBalance } from '@domain/payments';
import type { Client } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getUnpaidJobs } from './history/billingQueries';
import { listClientJobs, type JobHistory } from './history/storedJobs';
import { useJobHistoryQuery } from './history/useJobHistoryQuery';
import { UnpaidJobRow } from './list/UnpaidJobRow';

const MAX_ROW_COUNT = 3;

/** Renders nothing for a client whose account is settled. */
export function ClientBalanceSection({ client }: { client: Client }): ReactElement | null {
  const clientId = client.id;
  const { t } = useTranslation('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const loadedJobs = useReplica(
    useShallow(({ jobs }) => [...jobs.values()].filter((job) => job.clientId === clientId)),
  );
  const result = useJobHistoryQuery(
    useCallback(
      async (history: JobHistory) => {
        const { currency } = history.shop;
        const jobs = await listClientJobs({ ...history, pendingJobs: loadedJobs }, clientId);
        return {
          ...calculateClientBalance(jobs, currency),
          unpaidJobs: getUnpaidJobs(jobs, currency),
        };
      },
      [clientId, loadedJobs],
    ),
  );
  if (!result) return null;

  const { owed, deposits, credit, unpaidJobs } = result;
  if (owed.eq(0) && deposits.eq(0) && credit.eq(0)) return null;
  const openBilling = (): void => navigation.navigate('Unpaid', { query: client.name });

  return (
    <SectionCard
      title={t('client.title')}
      icon={Wallet}
      isDivided
      onSeeAll={unpaidJobs.length > MAX_ROW_COUNT ? openBilling : undefined}
    >
      <Stack padding="lg" gap="sm">
        {owed.gt(0) && (
          <DetailRow variant="total" label={t('client.owed')} value={format.money(owed)} />
        )}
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
