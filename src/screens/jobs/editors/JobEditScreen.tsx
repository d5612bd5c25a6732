import { zodResolver } from '@hookform/resolvers/zod';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateJobProductCost, isJobOpen } from '@domain/jobs';
import { calculateTotals } from '@domain/totals';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord, useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { parseDiscount } from '@/screens/estimates/discount.model';
import { DiscountField } from '@/screens/estimates/DiscountField';
import { LinesEditor } from '@/screens/services/LinesEditor';
import { MarginFooter } from '@/screens/services/MarginFooter';
import { getChangedFields } from '@/sync/changedFields';
import { MissingJobScreen } from '../MissingJobScreen';
import { getLineChanges, jobEditSchema, previewJobPlan, toJobEditForm } from './jobEdit.model';

function JobEditor({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const replica = useReplica((currentReplica) => currentReplica);
  const [original] = useState(job);
  const defaultValues = toJobEditForm(original);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(jobEditSchema),
    defaultValues,
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const { field: linesField, fieldState: linesState } = useController({ control, name: 'lines' });
  const { field: discountField } = useController({ control, name: 'discount' });

  const lines = linesField.value;
  const lineChanges = getLineChanges(defaultValues.lines, lines);
  const { currency } = format.settings;
  const { subtotal } = calculateTotals({ lines }, currency);
  const discount = parseDiscount(discountField.value, subtotal, format).amount;
  const { total, netTotal } = calculateTotals({ lines, discount, taxRate: job.taxRate }, currency);
  const productCost = calculateJobProductCost(previewJobPlan(job, lineChanges, replica));
  const showInvalid = (): void => showToast(t('form.invalid'), 'error');

  async function saveJob({ notes }: { notes: string }): Promise<void> {
    if (!isJobOpen(job)) return showToast(t('form.closed'), 'error');
    if (discount === undefined) return showInvalid();
    // Additions go first, so that an SOP which an old and a new line share keeps its copied steps.
    for (const line of lineChanges.savedLines) {
      if (!(await mutate('setJobLine', { jobId: job.id, line }))) return;
    }
    for (const lineId of lineChanges.removedIds) {
      if (!(await mutate('deleteJobLine', { jobId: job.id, lineId }))) return;
    }
    const changes = getChangedFields(original, { discount, notes });
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await mutate('updateJob', { id: job.id, changes }))) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('form.editTitle')}
      subtitle={getVehicleTitle(job.vehicle)}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveJob, showInvalid)}
      isSaving={formState.isSubmitting}
      footer={<MarginFooter total={total} netTotal={netTotal} productCost={productCost} />}
    >
      {!isJobOpen(job) && <Banner tone="warning" message={t('form.closed')} />}
      <LinesEditor
        lines={lines}
        onChange={linesField.onChange}
        sizeId={job.vehicle.sizeId}
        error={linesState.error?.message}
      />
      <SectionCard icon={NotebookPen} title={t('form.extras')}>
        <DiscountField
          value={discountField.value}
          onChange={discountField.onChange}
          subtotal={subtotal}
        />
        <TextField
          control={control}
          name="notes"
          label={t('detail.notes')}
          hint={t('form.notesHint')}
          multiline
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}

export function JobEditScreen(): ReactElement {
  const { jobId } = useRouteParams<'JobEdit'>();
  const job = useRecord('jobs', jobId);
  return job ? <JobEditor job={job} /> : <MissingJobScreen jobId={jobId} />;
}
