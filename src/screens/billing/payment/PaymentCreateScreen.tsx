import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toMoneyString } from '@domain/money';
import { calculateJobBalance, PAYMENT_METHODS } from '@domain/payments';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { DateField } from '@/components/forms/DateField';
import { DecimalField } from '@/components/forms/DecimalField';
import { createMoneySchema } from '@/components/forms/numberSchemas';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { describeJob } from '../billing.view';
import { JobRoute } from '../JobRoute';
import { AmountShortcuts } from './AmountShortcuts';
import { createPaymentSchema, type PaymentFields, type PaymentFormValues } from './payment.model';

/** The time of a payment that is entered for an earlier day. */
const BACKDATED_TIME = '12:00';

function PaymentForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const device = useDevice();
  const confirm = useConfirm();
  const mutate = useMutate();
  const today = useToday();
  // One id for the life of the form, so that a double tap cannot record two payments.
  const [paymentId] = useState(() => device.createId());

  const { currency } = format.settings;
  const otherPayments = job.payments?.filter(({ id }) => id !== paymentId);
  const jobBalance = calculateJobBalance({ ...job, payments: otherPayments }, currency);
  const { balance } = jobBalance;
  const isDeposit = job.status === 'scheduled';
  const title = t(isDeposit ? 'job.recordDeposit' : 'job.recordPayment');

  const { control, handleSubmit, setValue, formState } = useForm<
    PaymentFormValues,
    unknown,
    PaymentFields
  >({
    resolver: zodResolver(createPaymentSchema(currency, today)),
    defaultValues: {
      amount: isDeposit || balance.lte(0) ? '' : toMoneyString(balance, currency),
      method: 'card',
      date: today,
      reference: '',
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const amountText = useWatch({ control, name: 'amount' });
  const remaining = balance.minus(createMoneySchema(currency).safeParse(amountText).data ?? 0);

  function confirmOverpayment(): Promise<boolean> {
    return confirm({
      title: t('payment.overpayTitle', { amount: format.money(remaining.abs()) }),
      message: t('payment.overpayMessage', { name: job.client.name }),
      confirmLabel: t('payment.overpayConfirm'),
    });
  }

  async function recordPayment({ date, ...fields }: PaymentFields): Promise<void> {
    if (balance.lt(fields.amount) && !(await confirmOverpayment())) return;
    const paidAt = date === today ? undefined : format.toInstant(date, BACKDATED_TIME);
    const payment = { ...fields, id: paymentId, paidAt };
    if (!(await mutate('recordPayment', { jobId: job.id, payment }))) return;
    device.feedback.playHaptic('success');
    showToast(t('payment.recorded', { amount: format.money(fields.amount) }));
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={describeJob(job)}
      onClose={navigation.goBack}
      footer={
        <Stack>
          <DetailRow
            label={t(remaining.lt(0) ? 'totals.credit' : 'payment.remaining')}
            value={format.money(remaining.abs())}
          />
          <Button
            label={title}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(recordPayment)}
          />
        </Stack>
      }
    >
      <SectionCard>
        <DetailRow variant="total" label={t('totals.balance')} value={format.money(balance)} />
        <Stack gap="xs">
          <DecimalField
            control={control}
            name="amount"
            label={t('payment.amount')}
            prefix={format.currencySymbol}
            selectTextOnFocus
          />
          {balance.gt(0) && (
            <AmountShortcuts
              jobBalance={jobBalance}
              amountText={amountText}
              onSelect={(text) =>
                setValue('amount', text, { shouldDirty: true, shouldValidate: true })
              }
            />
          )}
        </Stack>
        <SegmentedField
          control={control}
          name="method"
          label={t('payment.method')}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        />
      </SectionCard>
      <SectionCard>
        <DateField control={control} name="date" label={t('payment.date')} />
        <TextField
          control={control}
          name="reference"
          label={t('payment.reference')}
          hint={t('payment.referenceHint')}
          isOptional
        />
      </SectionCard>
    </Screen>
  );
}

export function PaymentCreateScreen(): ReactElement {
  return <JobRoute content={PaymentForm} />;
}
