import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';

/** Ends a sheet's content above the home indicator. */
export function BottomInset(): ReactElement {
  const { spacing } = useTheme();
  return <View style={{ height: useSafeAreaInsets().bottom + spacing.lg }} />;
}
