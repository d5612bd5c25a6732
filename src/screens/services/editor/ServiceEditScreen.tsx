import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useRecord, useReplica } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { getChangedFields } from '@/sync/changedFields';
import type { ServiceFields } from '@/sync/mutations/services';
import { MarginFooter } from '../MarginFooter';
import { getServiceFigures } from '../services.view';
import { useDeleteService } from '../useDeleteService';
import { ProfitSection } from './ProfitSection';
import { RecipeSection } from './RecipeSection';
import {
  createServiceSchema,
  getDraftService,
  toServiceValues,
  type ServiceValues,
} from './service.model';
import { ServiceDetailsSection } from './ServiceDetailsSection';
import { SizesSection } from './SizesSection';

export function ServiceEditScreen(): ReactElement {
  const { t } = useTranslation('services');
  const { serviceId, copyOfId, newServiceId, name } = useRouteParams<'ServiceEdit'>();
  const navigation = useAppNavigation();
  const { createId } = useDevice();
  const mutate = useMutate();
  const deleteService = useDeleteService();
  const { shop } = useMembership();
  const products = useReplica((replica) => replica.products);
  const current = useRecord('services', serviceId);
  const [original] = useState(current);
  const isDeleted = Boolean(current?.archivedAt);
  const source = useRecord('services', copyOfId);
  const copy = source && { ...source, name: t('copyName', { name: source.name }) };

  const context = { shop, products };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createServiceSchema(context)),
    defaultValues: { ...toServiceValues(original ?? copy, context), ...(name && { name }) },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const values = useWatch({ control, compute: (formValues: ServiceValues) => formValues });
  const draft = getDraftService(values, context);
  const figures = getServiceFigures(draft, null, products);

  function closeEditor(): void {
    markSaved();
    navigation.goBack();
  }

  async function queueSave(fields: ServiceFields): Promise<boolean> {
    if (!original || isDeleted) {
      return mutate('createService', { id: newServiceId ?? createId(), ...fields });
    }
    const changes = getChangedFields(original, fields);
    return (
      Object.keys(changes).length === 0 || mutate('updateService', { id: original.id, changes })
    );
  }

  async function saveService(fields: ServiceFields): Promise<void> {
    if (!(await queueSave(fields))) return;
    showToast(t('saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveService)}
      isSaving={formState.isSubmitting}
      footer={
        <MarginFooter
          totalLabel={t('price')}
          total={draft.price}
          productCost={figures.productCost}
        />
      }
    >
      {isDeleted && <Banner tone="warning" message={t('editor.deleted')} />}
      <ServiceDetailsSection control={control} />
      <RecipeSection control={control} draft={draft} />
      <ProfitSection figures={figures} />
      <SizesSection control={control} draft={draft} />
      {original && !isDeleted && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('delete.action')}
          onPress={async () => {
            if (await deleteService(original)) closeEditor();
          }}
        />
      )}
    </FormScreen>
  );
}
