import { zodResolver } from '@hookform/resolvers/zod';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isEstimateClosed } from '@domain/estimates';
import { calculateTotals } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { Divider } from '@/components/common/Divider';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { TotalsRows } from '@/screens/billing/TotalsRows';
import { MarginFooter } from '../../services/MarginFooter';
import { WorkFields } from '../../services/WorkFields';
import { PricingCard } from '../PricingCard';
import { ShortageBanner } from '../ShortageBanner';
import { useEstimateCosts } from '../useEstimateCosts';
import { createEstimateSchema, getLiveTerms, type EstimateForm } from './estimateForm.model';
import { useSaveEstimate } from './useSaveEstimate';

interface EstimateEditorProps {
  /** Absent for a new estimate. */
  estimate?: Estimate;
  defaultValues: EstimateForm;
}

export function EstimateEditor({ estimate, defaultValues }: EstimateEditorProps): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createEstimateSchema(format, today)),
    defaultValues,
  });
  const { control, handleSubmit, formState } = form;
  const isClosed = estimate && (estimate.archivedAt !== null || isEstimateClosed(estimate));
  const saveEstimate = useSaveEstimate(isClosed ? undefined : estimate, formState.isDirty);

  const [lines, discount, taxRate, sizeId] = useWatch({
    control,
    name: ['lines', 'discount', 'taxRate', 'sizeId'],
  });
  const terms = getLiveTerms({ lines, discount, taxRate }, format);
  const { subtotal, netTotal, total } = calculateTotals(terms, format.settings.currency);
  const { productCost, shortages } = useEstimateCosts(lines, sizeId);

  return (
    <FormScreen
      title={t(estimate ? 'form.editTitle' : 'new')}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveEstimate, () => showToast(t('form.invalid'), 'error'))}
      isSaving={formState.isSubmitting}
      footer={<MarginFooter total={total} netTotal={netTotal} productCost={productCost} />}
    >
      {isClosed && <Banner tone="warning" message={t('form.closedWarning')} />}
      {!isClosed && estimate?.status === 'sent' && <Banner message={t('form.sentWarning')} />}
      <FormProvider {...form}>
        <WorkFields />
        <ShortageBanner shortages={shortages} />

        <PricingCard subtotal={subtotal}>
          <Divider />
          <TotalsRows document={terms} format={format} />
        </PricingCard>
      </FormProvider>

      <SectionCard title={t('form.terms')} icon={NotebookPen}>
        <DateField control={control} name="validUntil" label={t('form.validUntil')} />
        <TextField
          control={control}
          name="notes"
          label={t('notes')}
          hint={t('form.notesHint')}
          multiline
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}
