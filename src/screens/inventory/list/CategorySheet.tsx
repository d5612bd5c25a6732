import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { PickerSheet } from '@/components/common/PickerSheet';
import { useFormat } from '@/i18n/useFormat';
import { listCategories } from './inventoryList.view';

interface CategorySheetProps {
  products: readonly Product[];
  category: string | null;
  onChange: (category: string | null) => void;
  onClose: () => void;
}

/** Keeps the option for "no category", whose name is empty, distinct from no choice. */
const VALUE_PREFIX = 'category:';

export function CategorySheet({
  products,
  category,
  onChange,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('list.category')}
      options={listCategories(products).map(({ name, productCount }) => ({
        value: VALUE_PREFIX + name,
        label: name || t('uncategorized'),
        figure: format.decimal(productCount),
      }))}
      value={category === null ? null : VALUE_PREFIX + category}
      onSelect={(value) => onChange(value.slice(VALUE_PREFIX.length))}
      clearAction={{ label: t('list.allCategories'), onPress: () => onChange(null) }}
    />
  );
}
