import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/list/ListScreen';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCsvActions } from '@/screens/imports/useCsvActions';
import { CategorySheet } from './list/CategorySheet';
import { ProductActionsSheet } from './list/ProductActionsSheet';
import { ProductRow } from './list/ProductRow';
import { StockFilterChips } from './list/StockFilterChips';
import { useInventoryList } from './list/useInventoryList';
import { StockTaskSheet, type StockTask } from './stock/StockTaskSheet';

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation(['inventory', 'imports', 'common']);
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const canManage = usePermission('product:manage');
  const isLoading = useIsLoading('products');
  const { products, lowCount, matchesByFilter, criteria, changeCriteria } = useInventoryList();
  const csv = useCsvActions('inventory');
  const [openSheet, setOpenSheet] = useState<'category' | 'csv' | null>(null);
  const [actionsProduct, setActionsProduct] = useState<Product | null>(null);
  const [stockTask, setStockTask] = useState<StockTask | null>(null);

  const openProduct = useCallback(
    (product: Product) => navigation.navigate('ProductDetail', { productId: product.id }),
    [navigation],
  );

  const hasProducts = products.length > 0;
  const productCount = t('productCount', { count: products.length });
  const summary =
    lowCount > 0 ? t('list.summary', { products: productCount, lowCount }) : productCount;
  const addAction = {
    label: t('actions.add'),
    onPress: () => navigation.navigate('ProductEdit', {}),
  };
  const search = {
    value: criteria.query,
    onChangeText: (query: string) => changeCriteria({ query }),
    placeholder: t('list.search'),
    onFilterPress: () => setOpenSheet('category'),
    activeFilterCount: criteria.category === null ? 0 : 1,
  };

  return (
    <ListScreen<Product>
      title={t('title')}
      subtitle={isLoading ? undefined : summary}
      headerActions={
        <>
          <IconButton
            icon={FlaskConical}
            label={t('actions.calculator')}
            onPress={() => navigation.navigate('Calculator', {})}
          />
          {canManage && (
            <>
              <IconButton
                icon={ShoppingCart}
                label={t('reorder.title')}
                onPress={() => navigation.navigate('Reorder')}
              />
              <IconButton
                icon={Ellipsis}
                label={t('common:actions.more')}
                onPress={() => setOpenSheet('csv')}
              />
            </>
          )}
        </>
      }
      search={hasProducts ? search : undefined}
      listHeader={
        hasProducts && (
          <StockFilterChips
            criteria={criteria}
            matchesByFilter={matchesByFilter}
            onChange={changeCriteria}
          />
        )
      }
      items={matchesByFilter[criteria.filter]}
      getKey={(product) => product.id}
      renderItem={(product) => (
        <ProductRow
          product={product}
          onPress={openProduct}
          onLongPress={canManage ? setActionsProduct : undefined}
        />
      )}
      isFiltered={hasProducts && criteria.filter !== 'all'}
      isLoading={isLoading}
      onRefresh={refresh}
      emptyState={{
        icon: Package,
        title: t('list.emptyTitle'),
        message: t(canManage ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage'),
        ...(canManage && {
          action: addAction,
          secondaryAction: { label: t('imports:actions.import'), onPress: csv.openImport },
        }),
      }}
      fab={canManage ? addAction : undefined}
    >
      <ActionSheet
        isOpen={openSheet === 'csv'}
        onClose={() => setOpenSheet(null)}
        title={t('list.spreadsheet')}
        actions={csv.actions}
      />
      {openSheet === 'category' && (
        <CategorySheet
          products={products}
          category={criteria.category}
          onChange={(category) => changeCriteria({ category })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {actionsProduct && (
        <ProductActionsSheet
          product={actionsProduct}
          onStartTask={setStockTask}
          onClose={() => setActionsProduct(null)}
        />
      )}
      <StockTaskSheet task={stockTask} onClose={() => setStockTask(null)} />
    </ListScreen>
  );
}
