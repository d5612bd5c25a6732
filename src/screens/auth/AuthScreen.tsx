import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/common/Banner';
import { BrandMark } from '@/components/common/BrandMark';
import { GradientBackground } from '@/components/common/GradientBackground';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  /** Ends the subtitle on a line of its own, where a typing mistake is easy to see. */
  email?: string;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps the button under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 120;

/** The layout of every screen that comes before a shop is open. */
export function AuthScreen({
  title,
  subtitle,
  email,
  onBack,
  footer,
  children,
}: AuthScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <GradientBackground />
      {isOffline && <Banner variant="strip" tone="warning" icon={WifiOff} message={t('offline')} />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row style={styles.backRow}>
          {onBack && (
            <IconButton icon={ChevronLeft} label={t('common:actions.back')} onPress={onBack} />
          )}
        </Row>
        <Stack gap="xl" style={styles.body}>
          <Row>
            <BrandMark size={48} />
            <Text variant="figure">{t('brandName')}</Text>
          </Row>
          <Stack gap="sm">
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            <Stack gap="none">
              <Text color="muted">{subtitle}</Text>
              {email ? <Text variant="bodyStrong">{email}</Text> : null}
            </Stack>
          </Stack>
          <Stack gap="lg">{children}</Stack>
        </Stack>
        {footer}
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
    backRow: { minHeight: sizes.touchTarget },
    body: { flexGrow: 1, paddingVertical: spacing.xl },
  });
