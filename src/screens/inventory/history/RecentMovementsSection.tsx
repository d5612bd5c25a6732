import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionCard } from '@/components/common/SectionCard';
import { Skeleton } from '@/components/common/Skeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getHistoryEmptyState } from './historyEmptyState.view';
import { MovementRow } from './MovementRow';
import { useStockMovements } from './useStockMovements';

const RECENT_MOVEMENT_COUNT = 4;

export function RecentMovementsSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const movements = useStockMovements(product.id);
  const { items, isLoading } = movements;
  const openHistory = () => navigation.navigate('StockHistory', { productId: product.id });
  return (
    <SectionCard
      title={t('history.title')}
      icon={History}
      isDivided={items.length > 0}
      onSeeAll={items.length > RECENT_MOVEMENT_COUNT ? openHistory : undefined}
    >
      {isLoading && <Skeleton height={44} />}
      {!isLoading && items.length === 0 && (
        <EmptyState isCompact {...getHistoryEmptyState(movements)} />
      )}
      {items.slice(0, RECENT_MOVEMENT_COUNT).map((movement) => (
        <MovementRow key={movement.id} variant="plain" movement={movement} product={product} />
      ))}
    </SectionCard>
  );
}
