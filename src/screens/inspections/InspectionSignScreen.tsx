import { zodResolver } from '@hookform/resolvers/zod';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { MissingJobScreen } from '@/screens/jobs/MissingJobScreen';
import {
  getInspectionContent,
  signatureFormSchema,
  type SignatureFormValues,
} from './inspection.model';
import { InspectionRecord } from './InspectionRecord';
import { SignatureField } from './SignatureField';

function SignatureForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('inspections');
  const navigation = useAppNavigation();
  const { feedback } = useDevice();
  const mutate = useMutate();
  const content = getInspectionContent(job);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(signatureFormSchema),
    defaultValues: { signerName: job.client.name, signature: [] },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function signInspection(values: SignatureFormValues): Promise<void> {
    if (!(await mutate('signInspection', { jobId: job.id, ...content, ...values }))) return;
    markSaved();
    feedback.playHaptic('success');
    showToast(t('sign.done'));
    navigation.goBack();
  }

  // The button is not in a footer, so the client scrolls past everything that they agree to.
  return (
    <Screen
      title={t('sign.title')}
      subtitle={getVehicleTitle(job.vehicle)}
      onClose={navigation.goBack}
    >
      <Text color="muted">{t('sign.instructions')}</Text>
      <InspectionRecord {...content} />
      <SectionCard title={t('sign.agreementTitle')} icon={Signature}>
        <Text color="heading">{t('sign.agreement')}</Text>
        <TextField
          control={control}
          name="signerName"
          label={t('sign.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SignatureField control={control} getValues={getValues} />
      </SectionCard>
      <Button
        label={t('sign.confirm')}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(signInspection)}
      />
    </Screen>
  );
}

export function InspectionSignScreen(): ReactElement {
  const { jobId } = useRouteParams<'InspectionSign'>();
  const job = useRecord('jobs', jobId);
  return job ? <SignatureForm job={job} /> : <MissingJobScreen jobId={jobId} />;
}
