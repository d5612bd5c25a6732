import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import { ConfirmProvider } from '@/components/common/ConfirmProvider';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ToastHost } from '@/components/common/ToastHost';
import { THEMES } from '@/theme/theme';
import { ThemeContext } from '@/theme/useTheme';

interface PhotoModalProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen frame that is dark in both themes, so that nothing outshines the photo. */
export function PhotoModal({ title, subtitle, onClose, children }: PhotoModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeContext value={THEMES.dark}>
        <StatusBar style="light" />
        {/* A modal is its own native root: it needs its own gesture, dialog and toast hosts. */}
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: THEMES.dark.colors.background }}>
          <ConfirmProvider>
            <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
              <Row padding="md">
                <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
                <Stack flex={1} gap="none">
                  <Text role="heading" variant="sectionTitle" numberOfLines={1}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="secondary" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </Stack>
              </Row>
              {children}
            </View>
          </ConfirmProvider>
          <ToastHost />
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}
