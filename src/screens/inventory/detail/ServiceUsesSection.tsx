import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useActiveRecords } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { listServiceUses } from '../serviceUses.model';

export function ServiceUsesSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  const serviceUses = listServiceUses(product, useActiveRecords('services'));

  function getCoverageProps(count: number | null) {
    if (count === null) return null;
    return {
      figure: t('detail.coveredJobs', { count, amount: format.decimal(count) }),
      figureTone: count === 0 ? ('danger' as const) : undefined,
      figureCaption: t('detail.covered'),
    };
  }

  return (
    <SectionCard title={t('detail.services')} icon={Sparkles} isDivided={serviceUses.length > 0}>
      {serviceUses.length === 0 && <Text color="muted">{t('detail.noServices')}</Text>}
      {serviceUses.map(({ service, concentratePerJob, coveredJobCount }) => (
        <ListRow
          key={service.id}
          variant="plain"
          title={service.name}
          subtitle={t('detail.perJob', {
            quantity: format.quantity(concentratePerJob, product.unit),
          })}
          {...getCoverageProps(coveredJobCount)}
          hasChevron
          onPress={() => navigation.navigate('ServiceEdit', { serviceId: service.id })}
        />
      ))}
    </SectionCard>
  );
}
