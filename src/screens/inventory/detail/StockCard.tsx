import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { calculateAvailableQty } from '@domain/stock';
import type { Product } from '@/backend/types';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { formatContainerCount, getProductSummary, isProductLow } from '../product.view';
import { getProductAppearance } from '../productAppearance';
import { StockLevelBar, useStockLevelColors } from '../StockLevelBar';
import { StockPills } from '../StockPills';

interface LegendEntryProps {
  label: string;
  value: string;
  color: string;
  shape: ViewStyle;
}

function LegendEntry({ label, value, color, shape }: LegendEntryProps): ReactElement {
  return (
    <Stack accessible role="group" aria-label={`${label}, ${value}`} gap="xxs">
      <Row gap="xs">
        <View style={[shape, { backgroundColor: color }]} />
        <Text variant="secondary">{label}</Text>
      </Row>
      <Text variant="rowTitle" isTabular>
        {value}
      </Text>
    </Stack>
  );
}

export function StockCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const colors = useStockLevelColors(product);
  const summary = getProductSummary(product);
  const { unit } = product;
  return (
    <Card gap="lg">
      <Row>
        <IconTile {...getProductAppearance(product)} />
        <Stack flex={1} gap="none">
          <Text role="heading" variant="sectionTitle">
            {product.name}
          </Text>
          {summary ? <Text variant="secondary">{summary}</Text> : null}
        </Stack>
      </Row>
      <Stack gap="xxs">
        <Text variant="secondary">{t('stock.onHand')}</Text>
        <Row wrap align="baseline" gap="sm">
          <Text variant="display" tone={isProductLow(product) ? 'danger' : undefined}>
            {format.quantity(product.qtyOnHand, unit)}
          </Text>
          <Text color="muted" isTabular>
            {formatContainerCount(product, format)}
          </Text>
        </Row>
      </Stack>
      <StockLevelBar product={product} isLarge />
      <Row wrap gap="xs" justify="space-between">
        <LegendEntry
          label={t('stock.available')}
          value={format.quantity(calculateAvailableQty(product), unit)}
          color={colors.available}
          shape={styles.dot}
        />
        <LegendEntry
          label={t('stock.reserved')}
          value={format.quantity(product.qtyReserved, unit)}
          color={colors.reserved}
          shape={styles.dot}
        />
        <LegendEntry
          label={t('stock.reorderAt')}
          value={format.quantity(product.reorderLevel, unit)}
          color={colors.reorderMark}
          shape={styles.mark}
        />
      </Row>
      <StockPills product={product} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  mark: { width: 2, height: 12, borderRadius: 1 },
});
