import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '@domain/totals';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { StatusPill } from '@/components/common/StatusPill';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/i18n/joinDetails';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { HeadlineAmount } from '@/screens/shared/HeadlineAmount';
import type { InvoiceEntry } from '../history/billingQueries';
import { useBillingState } from '../useBillingState';
import { useCurrencyFormat } from './useCurrencyFormat';

/** Shows the job's current balance, which moves with payments while the invoice stays as issued. */
export function InvoiceSummaryCard({ invoice, job }: InvoiceEntry): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const format = useCurrencyFormat(invoice.currency);
  const { balance, status } = useBillingState(job);
  const { total } = calculateTotals(invoice, invoice.currency);
  const isVoid = invoice.voidedAt !== null;
  const isPayable = !isVoid && balance.gt(0);
  const details = [
    t('invoice.dueOn', { date: format.date(invoice.dueDate) }),
    balance.lt(total) && t('invoice.paidSoFar', { paid: format.money(total.minus(balance)) }),
  ];

  return (
    <Card>
      <Stack gap="xxs">
        <Row justify="space-between">
          <Text variant="secondaryStrong" color="muted">
            {t(isPayable ? 'invoice.balanceDue' : 'invoice.invoiceTotal')}
          </Text>
          <StatusPill status={isVoid ? 'void' : status} />
        </Row>
        <HeadlineAmount amount={format.money(isPayable ? balance : total)} isVoid={isVoid} />
        {isVoid && <Text variant="secondary">{t('invoice.voidNotice')}</Text>}
        {isPayable && <Text variant="secondary">{joinDetails(details)}</Text>}
      </Stack>
      {isPayable && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('job.recordPayment')}
          onPress={() => navigation.navigate('PaymentCreate', { jobId: job.id })}
        />
      )}
    </Card>
  );
}
