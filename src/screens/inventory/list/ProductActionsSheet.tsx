import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { StockTask } from '../stock/StockTaskSheet';

interface ProductActionsSheetProps {
  product: Product;
  onStartTask: (task: StockTask) => void;
  onClose: () => void;
}

export function ProductActionsSheet({
  product,
  onStartTask,
  onClose,
}: ProductActionsSheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const productId = product.id;
  const calculatorAction: SheetAction = {
    label: t('actions.calculator'),
    icon: FlaskConical,
    onPress: () => navigation.navigate('Calculator', { productId }),
  };
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={product.name}
      subtitle={format.quantity(product.qtyOnHand, product.unit)}
      actions={[
        {
          label: t('receive.title'),
          icon: PackagePlus,
          onPress: () => onStartTask({ type: 'receive', productId }),
        },
        {
          label: t('count.title'),
          icon: ClipboardCheck,
          onPress: () => onStartTask({ type: 'count', productId }),
        },
        ...(product.unit === 'each' ? [] : [calculatorAction]),
        {
          label: t('actions.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ProductEdit', { productId }),
        },
      ]}
    />
  );
}
