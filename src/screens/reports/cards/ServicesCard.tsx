import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceTotals } from '@domain/jobReport';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getProfitSegments } from '../report.view';
import { RankingCard, type RankingRow } from './RankingCard';

export function ServicesCard({ services }: { services: ServiceTotals[] }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const servicesById = useReplica((replica) => replica.services);

  function toRow(totals: ServiceTotals): RankingRow {
    const key = totals.serviceItemId ?? 'custom';
    const amount = format.money(totals.profit.abs());
    return {
      key,
      name: servicesById.get(key)?.name ?? t('services.custom'),
      figure: format.money(totals.revenue),
      segments: getProfitSegments(totals),
      caption: t('services.sold', { count: totals.qty }),
      figureCaption: t(totals.profit.lt(0) ? 'services.loss' : 'services.profit', { amount }),
    };
  }

  return <RankingCard title={t('services.title')} icon={Sparkles} items={services} toRow={toRow} />;
}
