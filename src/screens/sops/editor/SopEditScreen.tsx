import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { usePhotoCapture } from '@/screens/photos/usePhotoCapture';
import { getChangedFields } from '@/sync/changedFields';
import type { SopFields } from '@/sync/mutations/sops';
import {
  copySop,
  createStepValues,
  listNewPhotoKeys,
  sopSchema,
  toSopValues,
  withNewStepIds,
  type SopValues,
} from '../sop.model';
import { ReorderSteps } from './ReorderSteps';
import { SopDetailsSection } from './SopDetailsSection';
import { StepFields } from './StepFields';

export function SopEditScreen(): ReactElement {
  const { t } = useTranslation('sops');
  const { sopId, copyOfId, newSopId } = useRouteParams<'SopEdit'>();
  const navigation = useAppNavigation();
  const { createId } = useDevice();
  const mutate = useMutate();
  const capture = usePhotoCapture();
  const current = useRecord('sops', sopId);
  const [original] = useState(current);
  const isDeleted = Boolean(current?.archivedAt);
  const [source] = useState(useRecord('sops', copyOfId));
  const [isReordering, setIsReordering] = useState(false);
  const [defaultValues] = useState((): SopValues => {
    const sop = original ?? (source && copySop(source, createId));
    return sop
      ? toSopValues(sop)
      : { title: '', category: '', steps: [createStepValues(createId())] };
  });

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sopSchema),
    defaultValues,
  });
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function queueSave(id: string, sop: SopFields): Promise<boolean> {
    for (const photoKey of listNewPhotoKeys(sop, original ?? source)) {
      if (!(await mutate('addStepPhoto', { id: photoKey }))) return false;
    }
    if (!original) return mutate('createSop', { id, ...sop });
    if (isDeleted) return mutate('createSop', { id, ...withNewStepIds(sop, createId) });
    const changes = getChangedFields(original, sop);
    return Object.keys(changes).length === 0 || mutate('updateSop', { id, changes });
  }

  async function saveSop(sop: SopFields): Promise<void> {
    const id = original && !isDeleted ? original.id : (newSopId ?? createId());
    if (!(await queueSave(id, sop))) return;
    showToast(t('saved'));
    markSaved();
    if (isDeleted) navigation.popTo('Sops');
    else if (original || newSopId) navigation.goBack();
    else navigation.replace('SopDetail', { sopId: id });
  }

  if (isReordering) {
    return <ReorderSteps control={control} onMove={move} onDone={() => setIsReordering(false)} />;
  }

  const reorderAction = {
    label: t('reorder.open'),
    icon: ArrowUpDown,
    onPress: () => setIsReordering(true),
  };
  return (
    <FormScreen
      title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={original && t('editor.editNote')}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveSop)}
      isSaving={formState.isSubmitting}
    >
      {isDeleted && <Banner tone="warning" message={t('editor.deleted')} />}
      <SopDetailsSection control={control} />
      <SectionCard
        title={t('steps')}
        icon={ListChecks}
        action={fields.length > 1 ? reorderAction : undefined}
        isDivided
      >
        {fields.map(({ id }, index) => (
          <StepFields
            key={id}
            control={control}
            index={index}
            capture={capture}
            onRemove={() => remove(index)}
          />
        ))}
        <Stack padding="lg">
          <Button
            variant="secondary"
            icon={Plus}
            label={t('editor.addStep')}
            isDisabled={fields.length >= LIMITS.stepCount}
            onPress={() =>
              append(createStepValues(createId()), { focusName: `steps.${fields.length}.text` })
            }
          />
        </Stack>
      </SectionCard>
    </FormScreen>
  );
}
