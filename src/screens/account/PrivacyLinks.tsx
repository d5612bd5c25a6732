import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SectionCard } from '@/components/common/SectionCard';
import { ListRow } from '@/components/list/ListRow';
import { usePermission } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/theme/useTheme';
import { useAccount } from './useAccount';
import { useDataExport } from './useDataExport';

export function PrivacyLinks(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { hasPassword } = useAccount().user;
  const canManageShop = usePermission('shop:manage');
  const { canExport, exportData, isExporting } = useDataExport();
  return (
    <SectionCard title={t('sections.privacy')} isDivided>
      <ListRow
        variant="plain"
        icon={KeyRound}
        tone="violet"
        title={t(hasPassword ? 'password.change' : 'password.set')}
        subtitle={t(hasPassword ? 'password.changeSubtitle' : 'password.setSubtitle')}
        hasChevron
        onPress={() => navigation.navigate('PasswordEdit')}
      />
      <ListRow
        variant="plain"
        icon={ShieldCheck}
        tone="success"
        title={t('privacy.title')}
        subtitle={t('privacy.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      {canExport && (
        <ListRow
          variant="plain"
          icon={Download}
          tone="cyan"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          trailing={isExporting && <ActivityIndicator aria-hidden color={colors.accent} />}
          isDisabled={isExporting}
          onPress={exportData}
        />
      )}
      <ListRow
        variant="plain"
        icon={UserRoundX}
        tone="danger"
        title={t('deletion.title')}
        subtitle={t(canManageShop ? 'deletion.subtitleWithShop' : 'deletion.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </SectionCard>
  );
}
