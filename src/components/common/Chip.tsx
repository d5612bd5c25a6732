import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme/theme';
import type { Tone } from '@/theme/tones';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** The tone while selected. */
  tone?: Tone;
  /** Defaults to `checkbox` when `isSelected` is given, else `button`. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  count,
  icon,
  isSelected,
  tone = 'accent',
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tint, foreground } = useTheme().tones[tone];
  const contentTone = isSelected ? tone : undefined;
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && { backgroundColor: tint, borderColor: foreground }]}>
        {icon && <Icon icon={icon} tone={contentTone} size={16} />}
        <Text variant="secondaryStrong" tone={contentTone} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" tone={contentTone} isTabular>
            {count}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes }: Theme) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
    chip: {
      minHeight: 38,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
  });
