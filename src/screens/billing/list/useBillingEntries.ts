import { useCallback, useState } from 'react';
import { useDocumentSearch } from '@/screens/shared/useDocumentSearch';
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

export function useBillingEntries(view: BillingView, query: string): BillingEntries {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = useDocumentSearch(query);

  const result = useJobHistoryQuery(
    useCallback(
      async (history: JobHistory) => {
        const filter = { search, limit };
        if (view === 'invoices') return { view, entries: await listInvoices(history, filter) };
        const jobs = await listUnpaidJobs(history, filter);
        return { view, entries: jobs.map((job) => ({ job })) };
      },
      [view, search, limit],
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
