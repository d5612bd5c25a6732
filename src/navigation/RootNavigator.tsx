import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo, type ReactElement } from 'react';
import { MembershipContext } from '@/hooks/useMembership';
import { useSession } from '@/hooks/useSession';
import { NoShopFlow } from '@/screens/auth/NoShopFlow';
import { SignInFlow } from '@/screens/auth/SignInFlow';
import { FirstSyncScreen } from '@/screens/sync/FirstSyncScreen';
import { useTheme } from '@/theme/useTheme';
import { ShopNavigator } from './ShopNavigator';

function CurrentFlow(): ReactElement {
  const { token, account, shopId } = useSession();
  const membership = useContext(MembershipContext);
  if (!token || !account) return <SignInFlow />;
  if (!shopId) return <NoShopFlow />;
  return membership ? <ShopNavigator /> : <FirstSyncScreen />;
}

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <CurrentFlow />
    </NavigationContainer>
  );
}
