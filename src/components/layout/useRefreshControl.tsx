import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme/useTheme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
