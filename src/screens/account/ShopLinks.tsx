import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { SectionCard } from '@/components/common/SectionCard';
import { ListRow } from '@/components/list/ListRow';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getTimeZoneCity } from './regionOptions';
import { useAccount } from './useAccount';

export function ShopLinks(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { name, currency, unitSystem, timeZone } = useMembership().shop;
  const canManageShop = usePermission('shop:manage');
  const { memberships } = useAccount();
  const invitationCount = memberships.filter(({ status }) => status === 'invited').length;
  return (
    <SectionCard title={t('sections.shop')} isDivided>
      <ListRow
        variant="plain"
        icon={Store}
        tone="accent"
        title={canManageShop ? t('shop.title') : name}
        subtitle={t('shop.summary', { currency, unitSystem, city: getTimeZoneCity(timeZone) })}
        hasChevron={canManageShop}
        onPress={canManageShop ? () => navigation.navigate('ShopSettings') : undefined}
      />
      <ListRow
        variant="plain"
        icon={ArrowLeftRight}
        tone="info"
        title={t('shops.title')}
        subtitle={t('shops.count', { count: memberships.length - invitationCount })}
        pill={
          invitationCount > 0 && (
            <Pill tone="accent" label={t('shops.invitationCount', { count: invitationCount })} />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('Shops')}
      />
    </SectionCard>
  );
}
