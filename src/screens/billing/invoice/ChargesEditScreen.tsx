import { zodResolver } from '@hookform/resolvers/zod';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyJobCharges, type JobCharges } from '@domain/invoices';
import { calculateTotals } from '@domain/totals';
import type { Job } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { DecimalField } from '@/components/forms/DecimalField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PricingCard } from '@/screens/estimates/PricingCard';
import { describeJob } from '../billing.view';
import { JobRoute } from '../JobRoute';
import { calculateSubtotal, createChargesSchema, toChargesForm } from './charges.model';

function ChargesForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const { currency } = format.settings;
  const schema = createChargesSchema(job, format);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toChargesForm(job, currency),
  });
  const { control, handleSubmit, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const subtotal = calculateSubtotal(job, useWatch({ control, name: 'linePrices' }), currency);
  const validCharges = schema.safeParse(useWatch({ control })).data;
  const totals =
    validCharges && calculateTotals(applyJobCharges(job.lines, validCharges), currency);

  async function saveCharges(charges: JobCharges): Promise<void> {
    if (formState.isDirty) {
      if (!(await mutate('correctJobCharges', { jobId: job.id, charges }))) return;
      showToast(t('charges.saved'));
    }
    markSaved();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('job.correctCharges')}
      subtitle={describeJob(job)}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveCharges)}
      isSaving={formState.isSubmitting}
      footer={
        <DetailRow
          variant="total"
          label={t('charges.newTotal')}
          value={totals ? format.money(totals.total) : t('common:format.noValue')}
        />
      }
    >
      <SectionCard title={t('charges.prices')} icon={ReceiptText}>
        {job.lines.map((line, index) => (
          <DecimalField
            key={line.id}
            control={control}
            name={`linePrices.${index}.unitPrice`}
            label={line.description}
            hint={line.qty > 1 ? t('charges.unitPriceHint', { qty: line.qty }) : undefined}
            prefix={format.currencySymbol}
          />
        ))}
      </SectionCard>
      <FormProvider {...form}>
        <PricingCard subtotal={subtotal} />
      </FormProvider>
    </FormScreen>
  );
}

export function ChargesEditScreen(): ReactElement {
  return <JobRoute content={ChargesForm} />;
}
