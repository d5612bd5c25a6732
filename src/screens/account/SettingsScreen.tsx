import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { THEME_PREFERENCE } from '@/storage/preferences';
import { PrivacyLinks } from './PrivacyLinks';
import { ProfileCard } from './ProfileCard';
import { ShopLinks } from './ShopLinks';
import { useAccountRefresh } from './useAccount';
import { useSignOut } from './useSignOut';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { appVersion } = useDevice();
  const signOut = useSignOut();
  const [themePreference, setThemePreference] = useStoredValue(THEME_PREFERENCE);
  useAccountRefresh();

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
