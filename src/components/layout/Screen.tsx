import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from '@/theme/useTheme';
import { Stack } from '../common/Stack';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { useBottomPadding } from './useBottomPadding';
import { useIsScrolled } from './useIsScrolled';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** For the root screen of a tab. The title collapses on scroll. */
  hasLargeTitle?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  headerActions?: ReactNode;
  background?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False gives `children` the whole body, unpadded, for a map or a list of its own. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  hasLargeTitle,
  onBack,
  onClose,
  headerActions,
  background,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { spacing } = useTheme();
  const [isScrolled, handleScroll] = useIsScrolled();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();

  return (
    <ScreenFrame
      background={background}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          isLarge={hasLargeTitle}
          isScrolled={isScrolled}
          onBack={onBack}
          onClose={onClose}
          actions={headerActions}
        />
      }
    >
      <Stack flex={1} gap="none">
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            onScroll={handleScroll}
            scrollEventThrottle={16}
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <Stack
              gap="lg"
              style={{
                flexGrow: 1,
                paddingHorizontal: spacing.lg,
                paddingTop: spacing.sm,
                paddingBottom,
              }}
            >
              {children}
            </Stack>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </Stack>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
