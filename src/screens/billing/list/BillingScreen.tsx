import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { InvoiceRow } from '../invoice/InvoiceRow';
import { useUnpaidSummary } from '../useUnpaidSummary';
import { UnpaidJobRow } from './UnpaidJobRow';
import { useBillingEntries, type BillingView } from './useBillingEntries';

export function BillingScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const params = useRouteParams<'Unpaid'>();
  const refresh = useRefresh();
  const [view, setView] = useState<BillingView>('unpaid');
  const [query, setQuery] = useState(params?.query ?? '');
  const summary = useUnpaidSummary();
  const { entries, isLoading, loadMore } = useBillingEntries(view, query);

  const emptyStates: Record<BillingView, EmptyStateProps> = {
    unpaid: {
      icon: CircleCheck,
      tone: 'success',
      title: t('list.allPaid'),
      message: t('list.allPaidMessage'),
    },
    invoices: {
      icon: FileText,
      title: t('list.noInvoices'),
      message: t('list.noInvoicesMessage'),
      action: {
        label: t('list.openJobs'),
        onPress: () => navigation.popTo('Tabs', { screen: 'JobsTab' }),
      },
    },
  };

  return (
    <ListScreen
      title={t('list.title')}
      subtitle={
        summary &&
        t('list.summary', { amount: format.money(summary.total), count: summary.jobCount })
      }
      onBack={navigation.goBack}
      onRefresh={refresh}
      search={{ value: query, onChangeText: setQuery, placeholder: t('list.search') }}
      listHeader={
        <SegmentedControl<BillingView>
          label={t('list.view')}
          options={[
            { value: 'unpaid', label: t('list.unpaid'), count: summary?.jobCount },
            { value: 'invoices', label: t('list.invoices') },
          ]}
          value={view}
          onChange={setView}
        />
      }
      items={entries}
      getKey={({ job, invoice }) => invoice?.id ?? job.id}
      renderItem={({ job, invoice }) =>
        invoice ? <InvoiceRow invoice={invoice} job={job} /> : <UnpaidJobRow job={job} />
      }
      isLoading={isLoading}
      onEndReached={loadMore}
      emptyState={emptyStates[view]}
    />
  );
}
