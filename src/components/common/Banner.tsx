import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme/theme';
import type { Tone } from '@/theme/tones';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** `strip` is a slim edge-to-edge band, for `ScreenBannerContext`. */
  variant?: 'card' | 'strip';
}

const DEFAULT_ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? Info,
  action,
  variant = 'card',
}: BannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tint } = useTheme().tones[tone];
  const actionButton = action && (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
      <Text variant="bodyStrong" tone={tone}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row style={[styles[variant], { backgroundColor: tint }]}>
      <Icon icon={icon} tone={tone} size={variant === 'card' ? 20 : 16} />
      {/* The action wraps below the message when the two do not fit side by side. */}
      <Row flex={1} wrap gap="none">
        <Stack
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          gap="xxs"
          style={[
            styles.text,
            variant === 'card' ? styles.cardText : styles.stripText,
            action && styles.textBesideAction,
          ]}
        >
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text
            variant={title ? 'secondary' : 'secondaryStrong'}
            color={title ? 'body' : 'heading'}
          >
            {message}
          </Text>
        </Stack>
        {actionButton}
      </Row>
    </Row>
  );
}

const createStyles = ({ radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, borderRadius: radii.control },
    strip: { paddingHorizontal: spacing.lg, gap: spacing.sm },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
    textBesideAction: { paddingRight: spacing.sm },
    cardText: { paddingVertical: spacing.md },
    stripText: { paddingVertical: spacing.sm },
    action: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
    },
  });
