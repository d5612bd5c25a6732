import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createJobPlan } from '@domain/jobPlan';
import { calculateJobDurationMin, calculateJobProductCost } from '@domain/jobs';
import { calculateTotals } from '@domain/totals';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useReplica } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { MarginFooter } from '@/screens/services/MarginFooter';
import { WorkFields } from '@/screens/services/WorkFields';
import { ScheduleFields } from '../schedule/ScheduleFields';
import { createNewJobForm, getNextAddress, newJobSchema, type NewJobValues } from './newJob.model';

export function JobCreateScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const navigation = useAppNavigation();
  const params = useRouteParams<'JobCreate'>();
  const mutate = useMutate();
  const { createId } = useDevice();
  const { clock, sync } = useRuntime();
  const { taxRate, currency } = useMembership().shop;
  const replica = useReplica((currentReplica) => currentReplica);
  const [defaultValues] = useState(() =>
    createNewJobForm(params, { replica, format, createId, now: clock.getNow() }),
  );
  const form = useForm({ resolver: zodResolver(newJobSchema), defaultValues });
  const { control, handleSubmit, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const scheduleField = useController({ control, name: 'schedule' }).field;
  const [lines, sizeId] = useWatch({ control, name: ['lines', 'sizeId'] });
  const plan = createJobPlan(lines, sizeId, replica);
  const { total, netTotal } = calculateTotals({ lines, taxRate }, currency);

  function updateAddress(clientId: string | null): void {
    // Read from the store: a client created in the picker is newer than this render.
    const { clients } = sync.store.getState().replica;
    form.setValue('address', getNextAddress(form.getValues(), clientId, clients));
  }

  async function bookJob(values: NewJobValues): Promise<void> {
    const { clientId, vehicleId, schedule, address, notes } = values;
    const id = createId();
    const job = { id, clientId, vehicleId, lines, notes, discount: '0', ...schedule };
    if (!(await mutate('createJob', { ...job, address, lat: null, lng: null }))) return;
    markSaved();
    showToast(t('form.booked'));
    navigation.replace('JobDetail', { jobId: id });
  }

  return (
    <FormScreen
      title={t('form.newTitle')}
      saveLabel={t('form.book')}
      onClose={navigation.goBack}
      onSave={handleSubmit(bookJob, () => showToast(t('form.invalid'), 'error'))}
      isSaving={formState.isSubmitting}
      footer={
        <MarginFooter
          total={total}
          netTotal={netTotal}
          productCost={calculateJobProductCost(plan)}
        />
      }
    >
      <FormProvider {...form}>
        <WorkFields onClientChange={updateAddress} />
      </FormProvider>
      <SectionCard icon={CalendarClock} title={t('schedule.title')}>
        <ScheduleFields
          value={scheduleField.value}
          onChange={scheduleField.onChange}
          durationMin={calculateJobDurationMin(plan)}
        />
      </SectionCard>
      <SectionCard icon={MapPin} title={t('form.details')}>
        <TextField
          control={control}
          name="address"
          label={t('site.address')}
          autoComplete="street-address"
          isOptional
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
