import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequest } from '@/backend/request';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { TextField } from '@/components/forms/TextField';
import { createOptionalTextSchema } from '@/components/forms/textSchemas';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMembership } from '@/hooks/useMembership';
import { useServerAction } from '@/hooks/useServerAction';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import type { StoredValue } from '@/storage/storedValues';
import { describeJob } from '../billing.view';
import { JobRoute } from '../JobRoute';
import { ChargesCard } from './ChargesCard';

const PAYMENT_TERM_DAYS = ['0', '7', '14', '30'] as const;

const termsSchema = z.object({
  paymentTermDays: z.enum(PAYMENT_TERM_DAYS),
  notes: createOptionalTextSchema().transform((notes) => notes ?? ''),
});

type InvoiceTerms = z.output<typeof termsSchema>;

const LAST_INVOICE_TERMS: StoredValue<InvoiceTerms> = {
  key: 'billing.lastInvoiceTerms',
  scope: 'shop',
  defaultValue: { paymentTermDays: '0', notes: '' },
};

function InvoiceForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const device = useDevice();
  const { currency } = useMembership().shop;
  const isOffline = useIsOffline();
  const serverAction = useServerAction();
  const [lastTerms, setLastTerms] = useStoredValue(LAST_INVOICE_TERMS);
  // One key for the life of the form, so that a retry after a lost reply returns the same invoice.
  const [idempotencyKey] = useState(() => device.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termsSchema),
    defaultValues: lastTerms,
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function issueInvoice(terms: InvoiceTerms): Promise<void> {
    const request = createRequest('post', '/jobs/{id}/invoices', {
      params: { id: job.id },
      body: { paymentTermDays: Number(terms.paymentTermDays), notes: terms.notes },
      headers: { 'Idempotency-Key': idempotencyKey },
    });
    const result = await serverAction.run((api) => api.send(request));
    if (!result.isOk) return;
    await setLastTerms(terms);
    showToast(t('invoice.issued', { number: result.value.number }));
    markSaved();
    navigation.replace('InvoiceDetail', { jobId: job.id, invoiceId: result.value.id });
  }

  return (
    <Screen
      title={t('invoice.issue')}
      subtitle={describeJob(job)}
      onClose={navigation.goBack}
      footer={
        <Stack gap="sm">
          <Text variant="secondary" align="center">
            {t('invoice.issueHint')}
          </Text>
          <Button
            label={t('invoice.issue')}
            isLoading={formState.isSubmitting}
            isDisabled={isOffline}
            onPress={handleSubmit(issueInvoice)}
          />
        </Stack>
      }
    >
      <ConnectionNotice message={t('invoice.needsConnection')} />
      <ChargesCard
        document={job}
        currency={currency}
        action={{
          label: t('job.correctCharges'),
          onPress: () => navigation.navigate('ChargesEdit', { jobId: job.id }),
        }}
      />
      <SectionCard title={t('invoice.terms')} icon={CalendarClock}>
        <SegmentedField
          control={control}
          name="paymentTermDays"
          label={t('invoice.paymentTerm')}
          options={PAYMENT_TERM_DAYS.map((value) => ({
            value,
            label:
              value === '0'
                ? t('invoice.onReceipt')
                : t('invoice.termDays', { count: Number(value) }),
          }))}
        />
        <TextField
          control={control}
          name="notes"
          label={t('invoice.notes')}
          hint={t('invoice.notesHint')}
          isOptional
          multiline
        />
      </SectionCard>
    </Screen>
  );
}

export function InvoiceCreateScreen(): ReactElement {
  return <JobRoute content={InvoiceForm} />;
}
