import { useCallback, useMemo, useState } from 'react';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useReplica } from '@/hooks/useReplica';
import { listInvoices, listUnpaidJobs, type InvoiceEntry } from '../history/billingQueries';
import type { JobHistory } from '../history/storedJobs';
import { useJobHistoryQuery } from '../history/useJobHistoryQuery';

export type BillingView = 'unpaid' | 'invoices';

/** An invoice with its job, or an unpaid job alone. */
type BillingEntry = Pick<InvoiceEntry, 'job'> & Partial<InvoiceEntry>;

interface BillingEntries {
  entries: BillingEntry[];
  isLoading: boolean;
  loadMore(): void;
}

const PAGE_SIZE = 30;

function parseInvoiceNumber(searchText: string): number | null {
  const digits = /^\s*#?(\d{1,9})\s*$/.exec(searchText)?.[1];
  return digits ? Number(digits) : null;
}

/** Returns the ids of the clients that match `searchText`, or null when it is blank. */
function useMatchingClientIds(searchText: string): string[] | null {
  const clients = useReplica((replica) => replica.clients);
  const isSearching = searchText.trim() !== '';
  const index = useMemo(
    () => (isSearching ? createSearchIndex([...clients.values()], (client) => client.name) : null),
    [clients, isSearching],
  );
  return useMemo(() => index?.search(searchText).map(({ id }) => id) ?? null, [index, searchText]);
}

export function useBillingEntries(view: BillingView, searchText: string): BillingEntries {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const clientIds = useMatchingClientIds(searchText);
  const invoiceNumber = parseInvoiceNumber(searchText);

  const { result } = useJobHistoryQuery(
    useCallback(
      async (history: JobHistory) => {
        const filter = { clientIds, invoiceNumber, limit };
        if (view === 'invoices') return { view, entries: await listInvoices(history, filter) };
        const jobs = await listUnpaidJobs(history, filter);
        return { view, entries: jobs.map((job) => ({ job })) };
      },
      [view, clientIds, invoiceNumber, limit],
    ),
  );

  const entries = result?.entries ?? [];
  return {
    entries,
    isLoading: result?.view !== view,
    loadMore() {
      if (entries.length >= limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
