import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '@/theme/theme';
import type { Tone } from '@/theme/tones';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'tinted' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tint } = useTheme().tones[tone ?? 'neutral'];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.shape,
          variant === 'surface' && styles.surface,
          variant === 'tinted' && { backgroundColor: tint },
        ]}
      >
        <Icon icon={icon} tone={tone} color={variant === 'plain' ? 'muted' : 'heading'} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
    shape: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  });
