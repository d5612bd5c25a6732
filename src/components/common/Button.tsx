import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` looks 40 high and keeps a target of 48. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Shares the width of a `Row` with its siblings, and matches their height. */
  flex?: number;
}

function getVariantColors({ colors, tones }: Theme, variant: ButtonVariant) {
  return {
    primary: { background: colors.accent, foreground: colors.onAccent },
    secondary: { background: tones.neutral.tint, foreground: colors.heading },
    ghost: { background: 'transparent', foreground: tones.accent.foreground },
    danger: { background: tones.danger.tint, foreground: tones.danger.foreground },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Glyph,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  flex,
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const isInRow = flex !== undefined;
  const { background, foreground } = getVariantColors(useTheme(), variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isInRow && [styles.targetInRow, { flex }]]}
    >
      <View
        style={[
          styles.shape,
          styles[size],
          isInRow && styles.shapeInRow,
          { backgroundColor: background },
        ]}
      >
        {isLoading && (
          <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.content, isLoading && styles.hidden]}>
          {Glyph && <Glyph aria-hidden size={18} strokeWidth={2.25} color={foreground} />}
          <Text
            variant={size === 'small' ? 'bodyStrong' : 'rowTitle'}
            align="center"
            style={{ color: foreground }}
          >
            {label}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    shape: {
      justifyContent: 'center',
      borderRadius: radii.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    // A row, so that the shape stretches. With a vertical `flexGrow`, Yoga would fill the screen.
    targetInRow: { flexDirection: 'row', alignSelf: 'stretch' },
    shapeInRow: { flex: 1, paddingHorizontal: spacing.sm },
    regular: { minHeight: 52 },
    small: { minHeight: 40, marginVertical: spacing.xs },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    hidden: { opacity: 0 },
  });
