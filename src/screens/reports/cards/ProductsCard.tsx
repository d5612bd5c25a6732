import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductTotals } from '@domain/jobReport';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { PROFIT_TONES } from '../report.view';
import { RankingCard, type RankingRow } from './RankingCard';

export function ProductsCard({ products }: { products: ProductTotals[] }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const productsById = useReplica((replica) => replica.products);

  function toRow({ productId, cost, concentrateUsed, jobCount }: ProductTotals): RankingRow {
    // Products load after the first screen, so one can be missing for a moment.
    const product = productsById.get(productId);
    return {
      key: productId,
      name: product?.name ?? '',
      figure: format.money(cost),
      segments: [{ value: cost.toNumber(), tone: PROFIT_TONES.productCost }],
      caption: t('products.jobCount', { count: jobCount }),
      figureCaption: product ? format.quantity(concentrateUsed, product.unit, 1) : '',
    };
  }

  return (
    <RankingCard
      title={t('products.title')}
      icon={FlaskConical}
      detail={t('products.order')}
      items={products}
      toRow={toRow}
    />
  );
}
