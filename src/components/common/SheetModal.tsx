import {
  BottomSheetBackdrop,
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { SheetContainer } from './SheetContainer';
import { useBackButton } from './useBackButton';

interface SheetModalProps {
  onClose: () => void;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('actions.dismiss')}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles(createStyles).handle} />;
}

/** Slides in when mounted and out when unmounted. `onClose` reports a dismissal by the user. */
export function SheetModal({
  onClose,
  isFullHeight = false,
  children,
}: SheetModalProps): ReactElement {
  const { durations, spacing } = useTheme();
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const { height: windowHeight } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durations.normal });
  const modalRef = useRef<BottomSheetModal>(null);
  const [dismissCount, setDismissCount] = useState(0);

  // Runs again after a dismissal that the owner declined, for example to keep unsaved input.
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, [dismissCount]);

  useBackButton(() => modalRef.current?.dismiss());

  function handleDismiss(): void {
    // The library also reports the end of the slide that follows unmounting, when the ref is null.
    if (!modalRef.current) return;
    onClose();
    setDismissCount((count) => count + 1);
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={windowHeight - topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={animationConfigs}
      enableOverDrag={false}
      // Any other factor pads the content past the screen, where focusing an input can scroll to it.
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      {children}
    </BottomSheetModal>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    background: {
      pointerEvents: 'none',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      marginBottom: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong,
    },
  });
