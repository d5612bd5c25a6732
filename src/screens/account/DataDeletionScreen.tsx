import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '@domain/permissions';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useMembership } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import { ShopDeletionSection } from './ShopDeletionSection';
import { useAccountDeletion } from './useAccountDeletion';

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const { deleteAccount, isDeleting } = useAccountDeletion();
  return (
    <Screen title={t('deletion.title')} onBack={navigation.goBack}>
      <ConnectionNotice />
      {hasPermission(role, 'shop:manage') && <ShopDeletionSection />}
      <SectionCard title={t('deletion.accountTitle')} icon={UserRoundX}>
        <Text>{t('deletion.accountMessage')}</Text>
        {role === 'owner' ? (
          <Banner message={t('errors.user_owns_shop')} />
        ) : (
          <Button
            variant="danger"
            label={t('deletion.deleteAccount')}
            onPress={deleteAccount}
            isLoading={isDeleting}
          />
        )}
      </SectionCard>
    </Screen>
  );
}
