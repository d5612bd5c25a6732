import PackageCheck from 'lucide-react-native/icons/package-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListScreen } from '@/components/list/ListScreen';
import { useDevice } from '@/device/DeviceContext';
import { useMembership } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { StockTaskSheet, type StockTask } from '../stock/StockTaskSheet';
import { OrderLineRow } from './OrderLineRow';
import {
  calculateOrderTotal,
  formatOrderText,
  listOrderLines,
  listShortJobs,
  type OrderLine,
  type ShortJob,
} from './reorder.model';
import { ShortJobRow } from './ShortJobRow';

export function ReorderScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const { files } = useDevice();
  const { shop } = useMembership();
  const products = useActiveRecords('products');
  const jobs = useActiveRecords('jobs');
  const isLoading = useIsLoading('products');
  const [stockTask, setStockTask] = useState<StockTask | null>(null);
  const lines = useMemo(() => listOrderLines(products), [products]);
  const total = useMemo(() => calculateOrderTotal(lines), [lines]);
  const shortJobs = useMemo(() => listShortJobs(jobs, products), [jobs, products]);

  function shareOrder(): void {
    files
      .shareText(formatOrderText(lines, shop.name, format))
      .catch(() => showToast(t('reorder.shareFailed'), 'error'));
  }

  function renderItem(item: OrderLine | ShortJob): ReactElement {
    if ('job' in item) return <ShortJobRow {...item} />;
    const { product, containerCount } = item;
    return (
      <OrderLineRow
        line={item}
        onReceive={() => setStockTask({ type: 'receive', productId: product.id, containerCount })}
      />
    );
  }

  const footer = (
    <Row wrap justify="space-between">
      <Stack gap="none">
        <Text variant="secondary">{t('reorder.total')}</Text>
        <Text variant="figure">{format.money(total)}</Text>
      </Stack>
      <Button icon={Share2} label={t('reorder.share')} onPress={shareOrder} />
    </Row>
  );

  return (
    <ListScreen<OrderLine | ShortJob>
      title={t('reorder.title')}
      subtitle={isLoading ? undefined : t('productCount', { count: lines.length })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      isLoading={isLoading}
      listHeader={
        shortJobs.length > 0 && (
          <Banner tone="danger" message={t('reorder.shortJobCount', { count: shortJobs.length })} />
        )
      }
      items={
        shortJobs.length > 0
          ? [...lines, { sectionTitle: t('reorder.shortJobs') }, ...shortJobs]
          : lines
      }
      getKey={(item) => ('job' in item ? item.job.id : item.product.id)}
      renderItem={renderItem}
      emptyState={{
        icon: PackageCheck,
        tone: 'success',
        title: t('reorder.emptyTitle'),
        message: t('reorder.emptyMessage'),
      }}
      footer={lines.length > 0 && footer}
    >
      <StockTaskSheet task={stockTask} onClose={() => setStockTask(null)} />
    </ListScreen>
  );
}
