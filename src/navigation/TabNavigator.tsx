import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '@/components/common/TabBar';
import { useMembership } from '@/hooks/useMembership';
import { MoreSheet } from './MoreSheet';
import { getTabs } from './tabs';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { role } = useMembership();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const tabs = [...getTabs(role), { name: 'More', icon: LayoutGrid } as const];
  return (
    <>
      <TabBar<string>
        tabs={tabs.map(({ name, icon }) => ({ key: name, icon, label: t(`tabs.${name}`) }))}
        activeKey={state.routes[state.index]?.name ?? 'HomeTab'}
        onSelect={(key) => (key === 'More' ? setIsMoreOpen(true) : navigation.navigate(key))}
      />
      <MoreSheet isOpen={isMoreOpen} onClose={() => setIsMoreOpen(false)} />
    </>
  );
}

/** The tab bar covers the bottom inset, so a tab's screen must not pad for it again. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const insetsAboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={insetsAboveTabBar}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  const { role } = useMembership();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {getTabs(role).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
