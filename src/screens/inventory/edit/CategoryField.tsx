import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/common/ChipRow';
import { Stack } from '@/components/common/Stack';
import { TextField } from '@/components/forms/TextField';
import { normalizeText } from '@/components/list/searchIndex';
import { useActiveRecords } from '@/hooks/useReplica';
import type { ProductFields } from '@/sync/mutations/inventory';
import { listCategories } from '../list/inventoryList.view';
import type { ProductFormValues } from './productForm.model';

interface CategoryFieldProps {
  control: Control<ProductFormValues, unknown, ProductFields>;
}

const MAX_SUGGESTION_COUNT = 12;

/** Free text, with the shop's matching categories one tap away. */
export function CategoryField({ control }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('inventory');
  const products = useActiveRecords('products');
  const { field } = useController({ control, name: 'category' });
  const categories = useMemo(() => listCategories(products), [products]);
  const query = normalizeText(field.value.trim());
  const suggestions = categories
    .filter(
      ({ name }) => name !== '' && name !== field.value && normalizeText(name).includes(query),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name="category"
        label={t('editor.category')}
        autoCapitalize="words"
        isOptional
      />
      {suggestions.length > 0 && (
        <ChipRow
          label={t('editor.categorySuggestions')}
          options={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={null}
          onChange={field.onChange}
        />
      )}
    </Stack>
  );
}
