import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { ProductPickerSheet } from '@/screens/inventory/ProductPickerSheet';

interface AddProductButtonProps {
  /** The picker leaves out their products. */
  usages: readonly { productId: string }[];
  onSelect: (product: Product) => void;
}

export function AddProductButton({ usages, onSelect }: AddProductButtonProps): ReactElement {
  const { t } = useTranslation('jobs');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('usage.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        excludedIds={usages.map((usage) => usage.productId)}
        onSelect={onSelect}
      />
    </>
  );
}
