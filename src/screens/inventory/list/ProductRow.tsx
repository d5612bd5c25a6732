import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { ListRow } from '@/components/list/ListRow';
import { useFormat } from '@/i18n/useFormat';
import { formatContainerCount, getProductSummary, isProductLow } from '../product.view';
import { getProductAppearance } from '../productAppearance';
import { StockLevelBar } from '../StockLevelBar';
import { StockPills } from '../StockPills';

interface ProductRowProps {
  product: Product;
  onPress: (product: Product) => void;
  onLongPress?: (product: Product) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
  onLongPress,
}: ProductRowProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const reservedQuantity = format.quantity(product.qtyReserved, product.unit, 1);
  return (
    <ListRow
      {...getProductAppearance(product)}
      title={product.name}
      subtitle={getProductSummary(product)}
      figure={format.quantity(product.qtyOnHand, product.unit, 1)}
      figureTone={isProductLow(product) ? 'danger' : undefined}
      figureCaption={formatContainerCount(product, format)}
      footer={
        <>
          <StockLevelBar product={product} />
          <StockPills
            product={product}
            note={
              product.qtyReserved === '0'
                ? undefined
                : t('stock.reservedAmount', { quantity: reservedQuantity })
            }
          />
        </>
      }
      onPress={() => onPress(product)}
      onLongPress={onLongPress && (() => onLongPress(product))}
    />
  );
});
