import Big from 'big.js';
import type { Decimal } from '@domain/decimal';
import { calculateMixCost, type ContainerPrice } from '@domain/dilution';
import { isLowStock } from '@domain/stock';
import { convertVolume, type ProductUnit } from '@domain/units';
import type { Product } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import {
  getContainerUnit,
  getUnitSymbol,
  toSizeMeasure,
  type Container,
} from './measure/measure.model';
import { memoizeByProduct } from './memoizeByProduct';

export const isProductLow = memoizeByProduct(isLowStock);

export function isStockNegative(product: Product): boolean {
  return product.qtyOnHand.startsWith('-');
}

/** True when each piece is its own container, so figures per container and per piece are equal. */
export function isSinglePiece({ unit, containerSize }: Container): boolean {
  return unit === 'each' && containerSize === '1';
}

export function getProductSummary({ brand, category }: Product): string {
  return joinDetails([brand, category]);
}

/** Gives "2 bottles", or nothing when there is no stock or each piece is its own container. */
export function formatContainerCount(product: Product, format: Formatter): string | undefined {
  const containerCount = new Big(product.qtyOnHand).div(product.containerSize);
  const shownCount = containerCount.round(containerCount.lt(0.1) ? 2 : 1);
  if (shownCount.lte(0) || isSinglePiece(product)) return;
  return i18n.t(`inventory:containers.${getContainerUnit(product.unit)}`, {
    count: shownCount.toNumber(),
    amount: format.decimal(shownCount),
  });
}

/** Gives "1 gal", "500 ml" or "24 each". */
export function formatContainerSize(container: Container, format: Formatter): string {
  const { amount, unit } = toSizeMeasure(container, format.settings.unitSystem);
  return `${format.decimal(amount)} ${getUnitSymbol(unit)}`;
}

/** Gives "2 × 1 gal" or "2 × pack of 24". */
export function formatOrder(
  containerCount: Decimal,
  container: Container,
  format: Formatter,
): string {
  const size =
    container.unit === 'each'
      ? i18n.t('inventory:containers.packSize', { amount: format.decimal(container.containerSize) })
      : formatContainerSize(container, format);
  return i18n.t('inventory:containers.order', { amount: format.decimal(containerCount), size });
}

/** Gives "+4 oz" or "-4 oz". */
export function formatDelta(delta: Decimal, unit: ProductUnit, format: Formatter): string {
  if (new Big(delta).eq(0)) return i18n.t('inventory:history.noChange');
  return `${new Big(delta).gt(0) ? '+' : ''}${format.quantity(delta, unit)}`;
}

/** Gives the cost per piece or per unit of the shop at 1:`dilutionN`, and in ml also per liter. */
export function formatUnitCosts(
  container: ContainerPrice & { unit: ProductUnit },
  dilutionN: Decimal,
  format: Formatter,
): string[] {
  const { unit } = container;
  if (unit === 'each') {
    const cost = format.unitCost(calculateMixCost(container, '1', '0'));
    return [i18n.t('inventory:cost.perPiece', { cost })];
  }
  const shownUnits =
    format.settings.unitSystem === 'ml' ? (['ml', 'L'] as const) : (['oz'] as const);
  return shownUnits.map((shownUnit) => {
    const cost = calculateMixCost(container, convertVolume('1', shownUnit, unit), dilutionN);
    return i18n.t('inventory:cost.perUnit', {
      cost: format.unitCost(cost),
      unit: getUnitSymbol(shownUnit),
    });
  });
}
