import CalendarX from 'lucide-react-native/icons/calendar-x';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { ListRow } from '@/components/list/ListRow';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from './useAccount';
import { useShopActions } from './useShopActions';

function ShopRow({ shopId, shopName, role }: Schemas['Membership']): ReactElement {
  const { t } = useTranslation(['account', 'team']);
  const isOpen = useSession().shopId === shopId;
  const { openShop, isRunning } = useShopActions(shopId);
  return (
    <ListRow
      icon={Store}
      tone={isOpen ? 'accent' : 'neutral'}
      title={shopName}
      subtitle={t(`team:roles.${role}`)}
      pill={isOpen && <Pill tone="success" label={t('shops.current')} />}
      hasChevron={!isOpen}
      onPress={isOpen ? undefined : openShop}
      isDisabled={isRunning}
    />
  );
}

function InvitationCard({ shopId, shopName, role }: Schemas['Membership']): ReactElement {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { joinShop, leaveShop, isRunning } = useShopActions(shopId);

  async function decline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shops.declineTitle'),
      message: t('shops.declineMessage', { shopName }),
      confirmLabel: t('shops.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await leaveShop();
  }

  return (
    <ListRow
      icon={MailOpen}
      tone="info"
      title={shopName}
      subtitle={t(`shops.invitedAs.${role}`)}
      footer={
        <Row>
          <Button
            flex={1}
            variant="secondary"
            label={t('shops.decline')}
            accessibilityLabel={t('shops.declineShop', { shopName })}
            onPress={decline}
            isDisabled={isRunning}
          />
          <Button
            flex={1}
            label={t('shops.join')}
            accessibilityLabel={t('shops.joinShop', { shopName })}
            onPress={joinShop}
            isLoading={isRunning}
          />
        </Row>
      }
    />
  );
}

function ClosedShopCard({ shopId, shopName, purgeAt }: Schemas['ClosedShop']): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { cancelDeletion, isRunning } = useShopActions(shopId);
  return (
    <ListRow
      icon={CalendarX}
      tone="danger"
      title={shopName}
      subtitle={t('shops.purgeAt', { time: format.dateTime(purgeAt) })}
      footer={
        <Button label={t('shops.cancelDeletion')} onPress={cancelDeletion} isLoading={isRunning} />
      }
    />
  );
}

/** The shops that the user can open, join or save from deletion. */
export function ShopChoices(): ReactElement {
  const { memberships, closedShops } = useAccount();
  return (
    <Stack>
      {memberships.map((membership) =>
        membership.status === 'invited' ? (
          <InvitationCard key={membership.shopId} {...membership} />
        ) : (
          <ShopRow key={membership.shopId} {...membership} />
        ),
      )}
      {closedShops.map((closedShop) => (
        <ClosedShopCard key={closedShop.shopId} {...closedShop} />
      ))}
    </Stack>
  );
}
