import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateProfit, calculateProfitPerHour } from '@domain/profit';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { useMembership } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import type { ServiceFigures } from '../services.view';

/** Shows only when the shop has a labor rate. */
export function ProfitSection({ figures }: { figures: ServiceFigures }): ReactElement | null {
  const { t } = useTranslation('services');
  const format = useFormat();
  const { laborRate = null, currency } = useMembership().shop;
  if (laborRate === null) return null;

  const { revenue, productCost, laborCost, profit } = calculateProfit(
    { ...figures, revenue: figures.price, laborRate },
    currency,
  );
  const profitPerHour = calculateProfitPerHour(profit, figures.durationMin);
  return (
    <SectionCard title={t('profit.title')} icon={TrendingUp}>
      <Stack>
        <DetailRow label={t('price')} value={format.money(revenue)} />
        <DetailRow label={t('productCost')} value={format.money(productCost.neg())} />
        <DetailRow
          label={t('profit.labor', { rate: format.money(laborRate) })}
          value={format.money(laborCost.neg())}
        />
        <Divider />
        <DetailRow
          variant="total"
          label={t('profit.profit')}
          value={format.money(profit)}
          tone={profit.lt(0) ? 'danger' : 'success'}
        />
        {profitPerHour && (
          <DetailRow label={t('profit.perHour')} value={format.money(profitPerHour)} />
        )}
      </Stack>
    </SectionCard>
  );
}
