import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job, Product } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord, useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { AddProductButton } from '../detail/usage/AddProductButton';
import { UsageStepper } from '../detail/usage/UsageStepper';
import { MissingJobScreen } from '../MissingJobScreen';
import {
  createUsageValues,
  getCorrections,
  jobUsageSchema,
  toJobUsageForm,
  type JobUsageForm,
} from './jobUsage.model';

/** Each write to a completed job's usage is a stock movement, so this waits for Save. */
function JobUsageEditor({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const products = useReplica((replica) => replica.products);
  const { unitSystem } = useFormat().settings;
  const [defaultValues] = useState(() => toJobUsageForm(job.usages, products, unitSystem));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(jobUsageSchema),
    defaultValues,
  });
  const { fields, append } = useFieldArray({ control, name: 'usages' });
  const markSaved = useDiscardGuard(formState.isDirty);

  function addProduct(product: Product): void {
    append(createUsageValues(product, unitSystem), { shouldFocus: false });
  }

  async function saveCorrections(form: JobUsageForm): Promise<void> {
    const corrections = getCorrections(form);
    for (const correction of corrections) {
      if (!(await mutate('setUsage', { jobId: job.id, ...correction }))) return;
    }
    if (corrections.length > 0) showToast(t('usage.corrected'));
    markSaved();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('usage.title')}
      subtitle={getVehicleTitle(job.vehicle)}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveCorrections)}
      isSaving={formState.isSubmitting}
    >
      <Banner message={t('usage.correctionHint')} />
      <SectionCard>
        {fields.map(({ productId, name, concentratePlanned, scale }, index) => (
          <Controller
            key={productId}
            control={control}
            name={`usages.${index}.amount`}
            render={({ field, fieldState }) => (
              <UsageStepper
                productName={name}
                concentratePlanned={concentratePlanned}
                scale={scale}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
        <AddProductButton usages={fields} onSelect={addProduct} />
      </SectionCard>
    </FormScreen>
  );
}

export function JobUsageScreen(): ReactElement {
  const { jobId } = useRouteParams<'JobUsage'>();
  const job = useRecord('jobs', jobId);
  return job ? <JobUsageEditor job={job} /> : <MissingJobScreen jobId={jobId} />;
}
