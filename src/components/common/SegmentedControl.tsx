import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Returns the largest text scale at which `options` still fit a 360-point screen. */
function getMaxTextScale(options: readonly Segment<string>[]): number {
  const isCrowded = options.length > 3 || options.some(({ count }) => count !== undefined);
  return isCrowded ? 1.1 : 1.3;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const maxTextScale = getMaxTextScale(options);
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : undefined;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={
              option.count === undefined ? option.label : `${option.label}, ${option.count}`
            }
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row justify="center" style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                tone={tone}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={maxTextScale}
              >
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text
                  variant="label"
                  tone={tone}
                  isTabular
                  maxFontSizeMultiplier={maxTextScale}
                  style={styles.count}
                >
                  {option.count}
                </Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
    },
    segment: {
      flexGrow: 1,
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.small,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selected: { borderColor: tones.accent.foreground, backgroundColor: tones.accent.tint },
    count: { flexShrink: 0 },
  });
