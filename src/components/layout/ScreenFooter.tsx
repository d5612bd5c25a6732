import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';
import { Stack } from '../common/Stack';

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Stays above the home indicator, and above the keyboard while that is open. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactElement {
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();

  function handleLayout(event: LayoutChangeEvent): void {
    onHeightChange?.(event.nativeEvent.layout.height - insets.bottom);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Stack
        onLayout={handleLayout}
        style={{
          paddingHorizontal: spacing.lg,
          paddingTop: spacing.md,
          paddingBottom: spacing.md + insets.bottom,
          borderTopWidth: 1,
          borderTopColor: colors.border,
          backgroundColor: colors.surface,
        }}
      >
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}
