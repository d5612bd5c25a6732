import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useBackButton } from '@/components/common/useBackButton';
import { DisplayNameRow } from '../account/DisplayNameRow';
import { ShopChoices } from '../account/ShopChoices';
import { useAccount, useAccountRefresh } from '../account/useAccount';
import { AuthScreen } from './AuthScreen';
import { NoShopFooter } from './NoShopFooter';
import { SessionNoticeBanner } from './SessionNoticeBanner';
import { ShopSetupForm } from './ShopSetupForm';

/** For a signed-in user with no open shop: join or reopen one if they can, else set one up. */
export function NoShopFlow(): ReactElement {
  const { t } = useTranslation('auth');
  const { user, memberships, closedShops } = useAccount();
  const hasChoices = memberships.length + closedShops.length > 0;
  // An invitation that arrives later shows as a banner, and leaves the form in place.
  const [isSettingUp, setIsSettingUp] = useState(!hasChoices);
  const invitation = memberships.find(({ status }) => status === 'invited');
  const footer = <NoShopFooter email={user.email} />;
  const showChoices = (): void => setIsSettingUp(false);
  useAccountRefresh();
  useBackButton(showChoices, hasChoices && isSettingUp);

  if (hasChoices && !isSettingUp) {
    return (
      <AuthScreen title={t('choose.title')} subtitle={t('choose.subtitle')} footer={footer}>
        <SessionNoticeBanner />
        {invitation && <DisplayNameRow />}
        <ShopChoices />
        <Button
          variant="secondary"
          label={t('choose.create')}
          onPress={() => setIsSettingUp(true)}
        />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      onBack={hasChoices ? showChoices : undefined}
      footer={footer}
    >
      <SessionNoticeBanner />
      {invitation && (
        <Banner
          message={t('setup.invited', { shopName: invitation.shopName })}
          action={{ label: t('setup.view'), onPress: showChoices }}
        />
      )}
      <ShopSetupForm />
    </AuthScreen>
  );
}
