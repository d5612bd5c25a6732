import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useActiveRecords, useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import type { ProductFields } from '@/sync/mutations/inventory';
import { DeleteProductButton } from '../DeleteProductButton';
import { listCategories } from '../list/inventoryList.view';
import { MissingProductScreen } from '../MissingProductScreen';
import { ProductAmountSections } from './ProductAmountSections';
import {
  createBlankValues,
  createProductSchema,
  getProductChanges,
  toFormValues,
} from './productForm.model';

interface ProductFormProps {
  original: Product | undefined;
  initialName: string;
  newProductId?: string;
}

function ProductForm({ original, initialName, newProductId }: ProductFormProps): ReactElement {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const { createId } = useDevice();
  const products = useActiveRecords('products');
  const categories = useMemo(() => listCategories(products).map(({ name }) => name), [products]);
  // The shop's units as they were when the form opened, so that untouched amounts stay untouched.
  const [shop] = useState(useMembership().shop);
  const initialValues = original
    ? toFormValues(original, shop)
    : createBlankValues(initialName, shop);
  const form = useForm({
    resolver: zodResolver(createProductSchema(original, products, shop)),
    defaultValues: initialValues,
  });
  const { control, handleSubmit, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);

  async function saveFields(fields: ProductFields): Promise<boolean> {
    if (!original) return mutate('createProduct', { ...fields, id: newProductId ?? createId() });
    const changes = getProductChanges(original, fields);
    return (
      Object.keys(changes).length === 0 || mutate('updateProduct', { id: original.id, changes })
    );
  }

  async function saveAndClose(fields: ProductFields): Promise<void> {
    if (!(await saveFields(fields))) return;
    markSaved();
    showToast(t('editor.saved'));
    navigation.goBack();
  }

  function closeAfterDelete(): void {
    markSaved();
    navigation.popToTop();
  }

  return (
    <FormScreen
      title={t(original ? 'actions.edit' : 'editor.newTitle')}
      onClose={navigation.goBack}
      onSave={handleSubmit(saveAndClose)}
      isSaving={formState.isSubmitting}
    >
      <SectionCard title={t('editor.product')} icon={Tag}>
        <TextField control={control} name="name" label={t('editor.name')} autoCapitalize="words" />
        <SuggestionField
          control={control}
          name="category"
          label={t('editor.category')}
          suggestions={categories}
          suggestionsLabel={t('editor.categorySuggestions')}
          autoCapitalize="words"
          isOptional
        />
        <TextField
          control={control}
          name="brand"
          label={t('editor.brand')}
          autoCapitalize="words"
          isOptional
        />
        <TextField
          control={control}
          name="sku"
          label={t('editor.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </SectionCard>
      <ProductAmountSections form={form} initialValues={initialValues} original={original} />
      {original && <DeleteProductButton product={original} onDeleted={closeAfterDelete} />}
    </FormScreen>
  );
}

export function ProductEditScreen(): ReactElement {
  const { productId, name = '', newProductId } = useRouteParams<'ProductEdit'>();
  const [original] = useState(useRecord('products', productId));
  if (productId && original?.archivedAt !== null) return <MissingProductScreen />;
  return <ProductForm original={original} initialName={name} newProductId={newProductId} />;
}
