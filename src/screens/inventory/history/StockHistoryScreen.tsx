import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ListScreen } from '@/components/list/ListScreen';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { MissingProductScreen } from '../MissingProductScreen';
import { getHistoryEmptyState } from './historyEmptyState.view';
import { MovementRow } from './MovementRow';
import { useStockMovements, type StockMovement } from './useStockMovements';

export function StockHistoryScreen(): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const navigation = useAppNavigation();
  const { productId } = useRouteParams<'StockHistory'>();
  const product = useRecord('products', productId);
  const movements = useStockMovements(productId);
  if (!product) return <MissingProductScreen />;

  const { items, errorMessage, hasMore, loadMore, refresh } = movements;
  const retryAction = { label: t('common:actions.retry'), onPress: hasMore ? loadMore : refresh };
  return (
    <ListScreen<StockMovement>
      title={t('history.title')}
      subtitle={product.name}
      onBack={navigation.goBack}
      items={items}
      getKey={(movement) => movement.id}
      renderItem={(movement) => <MovementRow movement={movement} product={product} />}
      isLoading={movements.isLoading}
      isLoadingMore={movements.isLoadingMore}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={getHistoryEmptyState(movements)}
      listFooter={
        errorMessage !== null &&
        items.length > 0 && <Banner tone="warning" message={errorMessage} action={retryAction} />
      }
    />
  );
}
