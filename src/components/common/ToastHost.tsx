import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { IconTile } from './IconTile';
import { Row } from './Row';
import type { ToastKind } from './showToast';
import { Text } from './Text';

const APPEARANCES = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Info, tone: 'info' },
} as const;

interface ToastMessageProps {
  kind: ToastKind;
  text1?: string;
  isVisible: boolean;
}

function ToastMessage({ kind, text1, isVisible }: ToastMessageProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (!isVisible) return null;
  return (
    <Row role="status" style={styles.toast}>
      <IconTile {...APPEARANCES[kind]} size={32} />
      <Text variant="bodyStrong">{text1}</Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} kind="success" />,
  error: (params) => <ToastMessage {...params} kind="error" />,
  info: (params) => <ToastMessage {...params} kind="info" />,
};

/** Shows toasts under the header, where they cover neither Save, a footer nor the tab bar. */
export function ToastHost(): ReactElement {
  const { durations, sizes, spacing } = useTheme();
  const topOffset = useSafeAreaInsets().top + sizes.header + spacing.sm;
  const duration = useReducedMotion() ? 0 : durations.normal;
  const animationConfig = useMemo(() => ({ type: 'timing' as const, duration }), [duration]);
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={topOffset}
      swipeable={false}
    />
  );
}

const createStyles = ({ colors, radii, spacing, colorScheme }: Theme) =>
  StyleSheet.create({
    toast: {
      pointerEvents: 'none',
      maxWidth: '92%',
      padding: spacing.sm,
      paddingRight: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colorScheme === 'dark' ? colors.raised : colors.surface,
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
  });
