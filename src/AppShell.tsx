import { useMemo, type ReactElement, type ReactNode } from 'react';
import { UiProvider } from '@/components/UiProvider';
import { useDevice } from '@/device/DeviceContext';
import { MembershipContext, type OpenMembership } from '@/hooks/useMembership';
import { useReplica, useSyncState } from '@/hooks/useReplica';
import { useSession } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { THEME_PREFERENCE } from '@/storage/preferences';
import { getShop } from '@/sync/syncStore';

function useOpenMembership(): OpenMembership | null {
  const { token, account } = useSession();
  const shop = useReplica(getShop);
  const role = useSyncState((state) => state.role);
  const userId = token ? account?.user.id : undefined;
  return useMemo(
    () => (shop && role && userId ? { shop, role, userId } : null),
    [shop, role, userId],
  );
}

/** Provides the open shop, its formats and the theme to the navigators. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const region = useMemo(() => device.getRegionSettings(), [device]);
  const [themePreference] = useStoredValue(THEME_PREFERENCE);
  const membership = useOpenMembership();
  const { currency, unitSystem, timeZone } = membership?.shop ?? region;
  return (
    <MembershipContext value={membership}>
      {/* The key closes every screen and sheet when the shop or the role changes. */}
      <UiProvider
        key={`${membership?.shop.id}/${membership?.role}`}
        themePreference={themePreference}
        formatSettings={{ ...region, currency, unitSystem, timeZone }}
      >
        {children}
      </UiProvider>
    </MembershipContext>
  );
}
