import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import type { ConfirmOptions } from './useConfirm';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/**
 * An overlay, not a native `Modal`: while iOS dismisses a modal it can neither present another
 * view controller nor dismiss the parent, and the confirmed action often does one of these.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { durations } = useTheme();
  const cancel = (): void => onAnswer(false);
  useBackButton(cancel);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancel}
      entering={FadeIn.duration(durations.fast)}
      style={StyleSheet.absoluteFill}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.viewport} bounces={false}>
        <Stack gap="xl" padding="xl" style={styles.dialog}>
          <Stack gap="sm">
            <Text variant="sectionTitle" role="heading">
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
          </Stack>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={cancel}
              />
            )}
          </Stack>
        </Stack>
      </ScrollView>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    dialog: {
      width: '100%',
      maxWidth: 360,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
