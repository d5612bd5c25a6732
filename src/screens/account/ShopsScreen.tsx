import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useConfirm } from '@/components/common/useConfirm';
import { Screen } from '@/components/layout/Screen';
import { useMembership } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import { ShopChoices } from './ShopChoices';
import { useAccountRefresh } from './useAccount';
import { useShopActions } from './useShopActions';

export function ShopsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { shop, role } = useMembership();
  const { leaveShop, isRunning } = useShopActions(shop.id);
  useAccountRefresh();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shops.leaveTitle', { shopName: shop.name }),
      message: t('shops.leaveMessage'),
      confirmLabel: t('shops.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await leaveShop();
  }

  return (
    <Screen title={t('shops.title')} onBack={navigation.goBack}>
      <ConnectionNotice />
      <ShopChoices />
      <Text variant="secondary">{t('shops.hint')}</Text>
      {role !== 'owner' && (
        <Button
          variant="danger"
          icon={DoorOpen}
          label={t('shops.leave')}
          onPress={confirmLeaving}
          isLoading={isRunning}
        />
      )}
    </Screen>
  );
}
