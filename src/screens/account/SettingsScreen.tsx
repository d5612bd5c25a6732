import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { useConfirm } from '@/components/common/useConfirm';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useSyncState } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { countUnsentChanges } from '@/session/session';
import { THEME_PREFERENCE } from '@/storage/preferences';
import { ProfileCard } from './ProfileCard';
import { PrivacyLinks, ShopLinks } from './SettingsLinks';
import { useAccountRefresh } from './useAccount';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { appVersion } = useDevice();
  const { session } = useRuntime();
  const unsentCount = useSyncState(countUnsentChanges);
  const [themePreference, setThemePreference] = useStoredValue(THEME_PREFERENCE);
  useAccountRefresh();

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message', { count: unsentCount }),
      confirmLabel: t(unsentCount > 0 ? 'signOut.discard' : 'signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Screen title={t('title')} hasLargeTitle onBack={navigation.goBack}>
      <ProfileCard />
      <ShopLinks />
      <SectionCard title={t('sections.appearance')}>
        <SegmentedControl
          label={t('sections.appearance')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </SectionCard>
      <PrivacyLinks />
      <Button variant="secondary" icon={LogOut} label={t('signOut.action')} onPress={signOut} />
      <Text variant="secondary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
