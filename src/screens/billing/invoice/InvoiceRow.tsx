import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '@domain/totals';
import { StatusPill } from '@/components/common/StatusPill';
import { ListRow } from '@/components/list/ListRow';
import { joinDetails } from '@/i18n/joinDetails';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { InvoiceEntry } from '../history/billingQueries';
import { useBillingState } from '../useBillingState';
import { useCurrencyFormat } from './useCurrencyFormat';

interface InvoiceRowProps extends InvoiceEntry {
  /** `plain` is for the job's own screen, so it leaves out the client. */
  variant?: 'card' | 'plain';
}

export function InvoiceRow({ invoice, job, variant = 'card' }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const format = useCurrencyFormat(invoice.currency);
  const { status } = useBillingState(job);
  const { voidedAt, sentAt, issueDate } = invoice;

  function describeLastEvent(): string {
    if (voidedAt) return t('invoice.voidedOn', { date: format.date(voidedAt) });
    if (sentAt) return t('invoice.emailedOn', { date: format.date(sentAt) });
    return t('invoice.issuedOn', { date: format.date(issueDate) });
  }

  const identity =
    variant === 'card'
      ? {
          title: invoice.billTo.name,
          subtitle: joinDetails([`#${invoice.number}`, format.date(issueDate)]),
        }
      : { title: t('invoice.numbered', { number: invoice.number }), subtitle: describeLastEvent() };

  return (
    <ListRow
      {...identity}
      variant={variant}
      icon={FileText}
      tone={voidedAt ? 'neutral' : 'info'}
      pill={<StatusPill status={voidedAt ? 'void' : status} />}
      figure={format.money(calculateTotals(invoice, invoice.currency).total)}
      onPress={() => navigation.navigate('InvoiceDetail', { jobId: job.id, invoiceId: invoice.id })}
    />
  );
}
