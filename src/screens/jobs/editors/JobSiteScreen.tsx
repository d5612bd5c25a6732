import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import type { Coordinates } from '@/device/adapters';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { getChangedFields } from '@/sync/changedFields';
import { getJobPin } from '../job.view';
import { MissingJobScreen } from '../MissingJobScreen';
import { addressSchema } from './jobFields.model';
import { PinField } from './PinField';

const siteSchema = z.object({ address: addressSchema, pin: z.custom<Coordinates>().nullable() });

function JobSiteEditor({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const [original] = useState({ address: job.address, pin: getJobPin(job) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteSchema),
    defaultValues: { ...original, address: original.address ?? '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const { field: pinField } = useController({ control, name: 'pin' });

  async function saveSite(site: z.output<typeof siteSchema>): Promise<void> {
    const { pin, ...changes } = getChangedFields(original, site);
    // The API takes `lat` and `lng` only together.
    const pinChanges = pin === undefined ? {} : (pin ?? { lat: null, lng: null });
    if (!(await mutate('updateJob', { id: job.id, changes: { ...changes, ...pinChanges } })))
      return;
    markSaved();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('site.title')}
      subtitle={getVehicleTitle(job.vehicle)}
      onClose={navigation.goBack}
      onSave={formState.isDirty ? handleSubmit(saveSite) : navigation.goBack}
      isSaving={formState.isSubmitting}
    >
      <SectionCard>
        <TextField
          control={control}
          name="address"
          label={t('site.address')}
          autoComplete="street-address"
          isOptional
        />
      </SectionCard>
      <SectionCard icon={MapPin} title={t('site.pin')}>
        <PinField pin={pinField.value} onChange={pinField.onChange} />
      </SectionCard>
    </FormScreen>
  );
}

export function JobSiteScreen(): ReactElement {
  const { jobId } = useRouteParams<'JobSite'>();
  const job = useRecord('jobs', jobId);
  return job ? <JobSiteEditor job={job} /> : <MissingJobScreen jobId={jobId} />;
}
