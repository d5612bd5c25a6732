import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useIsPending } from '@/hooks/useReplica';
import { isProductLow } from './product.view';

interface StockPillsProps {
  product: Product;
  /** Follows the pills. */
  note?: string;
}

/** Renders nothing for a product that needs no attention and has no `note`. */
export function StockPills({ product, note }: StockPillsProps): ReactElement | null {
  const { t } = useTranslation('inventory');
  const isPending = useIsPending(product.id);
  const isLow = isProductLow(product);
  if (!isLow && !product.needsRecount && !isPending && !note) return null;
  return (
    <Row wrap gap="sm">
      {isLow && <Pill tone="danger" icon={TriangleAlert} label={t('stock.low')} />}
      {product.needsRecount && (
        <Pill tone="warning" icon={ClipboardCheck} label={t('stock.recount')} />
      )}
      {isPending && <Pill icon={CloudUpload} label={t('stock.pending')} />}
      {note && (
        <Text variant="secondary" isTabular>
          {note}
        </Text>
      )}
    </Row>
  );
}
