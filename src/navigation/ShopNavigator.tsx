import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { hasPermission } from '@domain/permissions';
import { ScreenBannerContext } from '@/components/layout/ScreenBannerContext';
import { useMembership } from '@/hooks/useMembership';
import { usePhotoPrefetch } from '@/screens/photos/usePhotoPrefetch';
import { SyncBanner } from '@/screens/sync/SyncBanner';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  freezeOnBlur: true,
  // From iOS 26 a swipe anywhere goes back by default, which would also catch a signature stroke.
  fullScreenGestureEnabled: false,
};

const syncBanner = <SyncBanner />;

export function ShopNavigator(): ReactElement {
  const { role } = useMembership();
  usePhotoPrefetch();
  const screens = STACK_SCREENS.filter(({ permission }) => hasPermission(role, permission));
  return (
    <ScreenBannerContext value={syncBanner}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </ScreenBannerContext>
  );
}
