import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { ListRow } from '@/components/list/ListRow';
import { useMutate } from '@/hooks/useMutate';
import { useActiveRecords } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getDecorativeTone } from '@/theme/tones';
import { listServiceUses } from './serviceUses.model';

interface DeleteProductButtonProps {
  product: Product;
  onDeleted: () => void;
}

/** Asks first. While a recipe uses the product, it lists those services instead. */
export function DeleteProductButton({
  product,
  onDeleted,
}: DeleteProductButtonProps): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();
  const serviceUses = listServiceUses(product, useActiveRecords('services'));
  const [isBlockedSheetOpen, setIsBlockedSheetOpen] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name: product.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await mutate('deleteProduct', { id: product.id }))) return;
    showToast(t('deletion.done'));
    onDeleted();
  }

  function requestDeletion(): void {
    if (serviceUses.length > 0) setIsBlockedSheetOpen(true);
    else void confirmAndDelete();
  }

  function openService(serviceId: string): void {
    setIsBlockedSheetOpen(false);
    navigation.navigate('ServiceEdit', { serviceId });
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('deletion.action')}
        onPress={requestDeletion}
      />
      <Sheet
        isOpen={isBlockedSheetOpen}
        onClose={() => setIsBlockedSheetOpen(false)}
        title={t('deletion.blockedTitle')}
        subtitle={t('deletion.blockedMessage', { count: serviceUses.length })}
        isPadded={false}
      >
        {serviceUses.map(({ service }) => (
          <ListRow
            key={service.id}
            variant="plain"
            icon={Sparkles}
            tone={getDecorativeTone(service.name)}
            title={service.name}
            hasChevron
            onPress={() => openService(service.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
