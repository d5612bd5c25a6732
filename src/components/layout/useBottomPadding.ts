import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';

/** Returns the padding that keeps scrolling content clear of the home indicator and the FAB. */
export function useBottomPadding(hasFab = false): number {
  const { spacing, sizes } = useTheme();
  return useSafeAreaInsets().bottom + spacing.xl + (hasFab ? sizes.fab + spacing.sm : 0);
}
