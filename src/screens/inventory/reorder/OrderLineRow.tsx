import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateAvailableQty } from '@domain/stock';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/theme/useTheme';
import { formatOrder } from '../product.view';
import { getProductAppearance } from '../productAppearance';
import { StockLevelBar } from '../StockLevelBar';
import type { OrderLine } from './reorder.model';

interface OrderLineRowProps {
  line: OrderLine;
  onReceive: () => void;
}

export function OrderLineRow({ line, onReceive }: OrderLineRowProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { spacing } = useTheme();
  const { product, containerCount, cost } = line;
  const availableQty = calculateAvailableQty(product);
  return (
    <Card padding="none" gap="none">
      <ListRow
        variant="plain"
        {...getProductAppearance(product)}
        title={product.name}
        subtitle={t(availableQty.lt(0) ? 'reorder.short' : 'reorder.available', {
          quantity: format.quantity(availableQty.abs(), product.unit, 1),
          reorderLevel: format.quantity(product.reorderLevel, product.unit, 1),
        })}
        footer={<StockLevelBar product={product} />}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      />
      <Divider />
      <Row style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
        <Stack flex={1} gap="none">
          <Text variant="rowTitle" isTabular>
            {formatOrder(containerCount, product, format)}
          </Text>
          <Text variant="secondary" isTabular>
            {format.money(cost)}
          </Text>
        </Stack>
        <Button
          variant="secondary"
          size="small"
          icon={PackagePlus}
          label={t('actions.receive')}
          accessibilityLabel={t('reorder.receiveProduct', { name: product.name })}
          onPress={onReceive}
        />
      </Row>
    </Card>
  );
}
