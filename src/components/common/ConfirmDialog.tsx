import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ConfirmOptions } from './useConfirm';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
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
                onPress={() => onAnswer(false)}
              />
            )}
          </Stack>
        </Stack>
      </ScrollView>
    </Modal>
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
