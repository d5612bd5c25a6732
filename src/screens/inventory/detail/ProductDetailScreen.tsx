import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/common/ActionTile';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Screen } from '@/components/layout/Screen';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { DeleteProductButton } from '../DeleteProductButton';
import { RecentMovementsSection } from '../history/RecentMovementsSection';
import { isStockNegative } from '../product.view';
import { MissingProductScreen } from '../MissingProductScreen';
import { StockTaskSheet, type StockTask } from '../stock/StockTaskSheet';
import { listProductFacts } from './productFacts.view';
import { ServiceUsesSection } from './ServiceUsesSection';
import { StockCard } from './StockCard';

export function ProductDetailScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const { productId } = useRouteParams<'ProductDetail'>();
  const product = useRecord('products', productId);
  const canManage = usePermission('product:manage');
  const canManageServices = usePermission('service:manage');
  const canReadMoney = usePermission('money:read');
  const [stockTask, setStockTask] = useState<StockTask | null>(null);
  if (product?.archivedAt !== null) return <MissingProductScreen />;

  const isLiquid = product.unit !== 'each';
  const isNegative = isStockNegative(product);
  const calculatorAction = {
    icon: FlaskConical,
    onPress: () => navigation.navigate('Calculator', { productId }),
  };

  return (
    <Screen
      title={t('detail.title')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      headerActions={
        canManage && (
          <IconButton
            icon={Pencil}
            label={t('actions.edit')}
            onPress={() => navigation.navigate('ProductEdit', { productId })}
          />
        )
      }
    >
      {(isNegative || product.needsRecount) && (
        <Banner
          tone={isNegative ? 'danger' : 'warning'}
          title={t(isNegative ? 'detail.negativeTitle' : 'detail.recountTitle')}
          message={t(isNegative ? 'detail.negativeMessage' : 'detail.recountMessage')}
        />
      )}
      <StockCard product={product} />
      {canManage && (
        <Row>
          <ActionTile
            icon={PackagePlus}
            tone="success"
            label={t('actions.receive')}
            onPress={() => setStockTask({ type: 'receive', productId })}
          />
          <ActionTile
            icon={ClipboardCheck}
            tone="warning"
            label={t('actions.count')}
            onPress={() => setStockTask({ type: 'count', productId })}
          />
          {isLiquid && (
            <ActionTile tone="cyan" label={t('actions.calculate')} {...calculatorAction} />
          )}
        </Row>
      )}
      {!canManage && isLiquid && <Button label={t('actions.calculator')} {...calculatorAction} />}
      <SectionCard title={t('detail.facts')} icon={Info}>
        {listProductFacts(product, format, canReadMoney).map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </SectionCard>
      {canManageServices && <ServiceUsesSection product={product} />}
      <RecentMovementsSection product={product} />
      {canManage && <DeleteProductButton product={product} onDeleted={navigation.goBack} />}
      <StockTaskSheet task={stockTask} onClose={() => setStockTask(null)} />
    </Screen>
  );
}
