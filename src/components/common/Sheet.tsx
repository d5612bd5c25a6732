import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { BottomInset } from './BottomInset';
import { Button, type ButtonProps } from './Button';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';

interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  /** The full-width button after the content. */
  action?: ButtonProps;
  /** False runs the content edge to edge, for `ListRow variant="plain"`. */
  isPadded?: boolean;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  action,
  isPadded = true,
  children,
  ...headerProps
}: SheetProps): ReactElement | null {
  const { spacing } = useTheme();
  if (!isOpen) return null;
  return (
    <SheetModal onClose={headerProps.onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={headerProps.title}
          onAccessibilityEscape={headerProps.onClose}
        >
          <SheetHeader {...headerProps} />
          <Stack
            gap={isPadded ? 'lg' : 'none'}
            style={isPadded && { paddingHorizontal: spacing.lg }}
          >
            {children}
          </Stack>
          {action && (
            <View style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xl }}>
              <Button {...action} />
            </View>
          )}
          <BottomInset />
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
