import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateAvailableQty } from '@domain/stock';
import type { Product } from '@/backend/types';
import {
  PickerSheet,
  type PickerOption,
  type PickerSheetProps,
} from '@/components/common/PickerSheet';
import { usePermission } from '@/hooks/useMembership';
import { useRecordCreation } from '@/hooks/useRecordCreation';
import { useActiveRecords } from '@/hooks/useReplica';
import type { Formatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getProductSummary } from './product.view';
import { getProductAppearance } from './productAppearance';
import { sortProducts } from './sortProducts';

interface ProductPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (product: Product) => void;
  /** The id of the product that is marked as chosen. */
  value?: string | null;
  excludedIds?: readonly string[];
  /** Leaves out products that are counted by the piece. */
  isLiquidOnly?: boolean;
  clearAction?: PickerSheetProps<string>['clearAction'];
}

function createOption(product: Product, format: Formatter): PickerOption {
  return {
    ...getProductAppearance(product),
    value: product.id,
    label: product.name,
    description: getProductSummary(product),
    keywords: product.sku ?? undefined,
    // A getter, so that only the visible rows pay for the unit conversion and number format.
    get figure() {
      return format.quantity(calculateAvailableQty(product), product.unit, 1);
    },
  };
}

function OpenProductPickerSheet({
  onClose,
  onSelect,
  value,
  excludedIds,
  isLiquidOnly,
  clearAction,
  onCreate,
}: ProductPickerSheetProps & { onCreate: (name: string) => void }): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const canManage = usePermission('product:manage');
  const products = useActiveRecords('products');
  const options = useMemo(
    () =>
      sortProducts(products)
        .filter(({ id, unit }) => !excludedIds?.includes(id) && !(isLiquidOnly && unit === 'each'))
        .map((product) => createOption(product, format)),
    [products, excludedIds, isLiquidOnly, format],
  );

  function selectProduct(productId: string): void {
    const product = products.find(({ id }) => id === productId);
    if (product) onSelect(product);
  }

  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('picker.title')}
      options={options}
      value={value}
      onSelect={selectProduct}
      createAction={canManage ? { label: t('picker.create'), onPress: onCreate } : undefined}
      clearAction={clearAction}
      emptyMessage={t('picker.empty')}
    />
  );
}

/**
 * Lists the active products with their available quantities. Closes itself on a choice. A product
 * that is created from the sheet becomes the choice.
 */
export function ProductPickerSheet(props: ProductPickerSheetProps): ReactElement | null {
  const navigation = useAppNavigation();
  const reserveProductId = useRecordCreation('products', (product) => {
    if (!props.isLiquidOnly || product.unit !== 'each') props.onSelect(product);
  });

  function openEditor(name: string): void {
    navigation.navigate('ProductEdit', { name, newProductId: reserveProductId() });
  }

  return props.isOpen ? <OpenProductPickerSheet {...props} onCreate={openEditor} /> : null;
}
