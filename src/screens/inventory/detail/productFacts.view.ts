import type { Product } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { formatContainerSize, formatUnitCosts, isSinglePiece } from '../product.view';

export interface ProductFact {
  label: string;
  value: string;
}

/** Leaves out what the product does not have, and the costs unless `canReadMoney`. */
export function listProductFacts(
  product: Product,
  format: Formatter,
  canReadMoney: boolean,
): ProductFact[] {
  const t = i18n.getFixedT(null, 'inventory');
  const { defaultDilutionN, lastCountedAt } = product;
  const costPerContainer = canReadMoney ? product.costPerContainer : undefined;
  const formatCosts = (dilutionN: string) =>
    costPerContainer &&
    formatUnitCosts({ ...product, costPerContainer }, dilutionN, format).join('\n');

  const facts = [
    { label: t('editor.containerSize'), value: formatContainerSize(product, format) },
    {
      label: t('editor.costPerContainer'),
      value: costPerContainer && format.money(costPerContainer),
    },
    { label: t('detail.concentrateCost'), value: !isSinglePiece(product) && formatCosts('0') },
    {
      label: t('editor.defaultDilution'),
      value: defaultDilutionN && format.ratio(defaultDilutionN),
    },
    {
      label: t('detail.rtuCost'),
      value: defaultDilutionN && defaultDilutionN !== '0' && formatCosts(defaultDilutionN),
    },
    { label: t('editor.sku'), value: product.sku },
    { label: t('detail.lastCounted'), value: lastCountedAt && format.date(lastCountedAt) },
  ];
  return facts.flatMap(({ label, value }) => (value ? { label, value } : []));
}
