import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useFormat } from '@/i18n/useFormat';
import { StockLevelBar } from '../StockLevelBar';

interface StockPreviewProps {
  product: Product;
  nextQtyOnHand: string;
  children: ReactNode;
}

/** Shows the stock as it will be after a receipt or a count. */
export function StockPreview({
  product,
  nextQtyOnHand,
  children,
}: StockPreviewProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  return (
    <Card>
      {children}
      <DetailRow
        label={t('stock.onHand')}
        value={t('stock.change', {
          before: format.quantity(product.qtyOnHand, product.unit),
          after: format.quantity(nextQtyOnHand, product.unit),
        })}
      />
      <StockLevelBar product={{ ...product, qtyOnHand: nextQtyOnHand }} />
    </Card>
  );
}
