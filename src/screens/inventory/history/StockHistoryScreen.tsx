import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { ServerListScreen } from '@/screens/shared/ServerListScreen';
import { MissingProductScreen } from '../MissingProductScreen';
import { getHistoryEmptyState } from './historyEmptyState.view';
import { MovementRow } from './MovementRow';
import { useStockMovements, type StockMovement } from './useStockMovements';

export function StockHistoryScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const { productId } = useRouteParams<'StockHistory'>();
  const product = useRecord('products', productId);
  const movements = useStockMovements(productId);
  if (!product) return <MissingProductScreen />;

  return (
    <ServerListScreen<StockMovement>
      title={t('history.title')}
      subtitle={product.name}
      onBack={navigation.goBack}
      pages={movements}
      items={movements.items}
      getKey={(movement) => movement.id}
      renderItem={(movement) => <MovementRow movement={movement} product={product} />}
      emptyState={getHistoryEmptyState(movements)}
    />
  );
}
