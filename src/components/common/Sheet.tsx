import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { BottomInset } from './BottomInset';
import { Button, type ButtonProps } from './Button';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';

interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  /** The full-width button at the bottom, which stays in view while the content scrolls. */
  action?: ButtonProps;
  /** False runs the content edge to edge, for `ListRow variant="plain"`. */
  isPadded?: boolean;
  children: ReactNode;
}

function SheetContent({
  action,
  isPadded = true,
  children,
  ...headerProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles(createStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={headerProps.title}
      onAccessibilityEscape={headerProps.onClose}
      style={styles.dialog}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeader {...headerProps} />
        <Stack gap={isPadded ? 'lg' : 'none'} style={isPadded && styles.padded}>
          {children}
        </Stack>
        {/* The sheet takes its height from this content, so the content reserves the footer's. */}
        {action ? <View style={[styles.spacer, { height: footerHeight }]} /> : <BottomInset />}
      </BottomSheetScrollView>
      {action && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          // While typing, the footer shortens the scroll view instead, so it covers no focused input.
          style={[styles.footer, !isKeyboardVisible && styles.overlay]}
        >
          <Button {...action} />
          <BottomInset />
        </View>
      )}
    </View>
  );
}

export function Sheet({ isOpen, ...contentProps }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SheetModal onClose={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    dialog: { flex: 1 },
    padded: { paddingHorizontal: spacing.lg },
    spacer: { marginTop: spacing.md },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
    },
    overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  });
