import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Theme } from '@/theme/theme';

type InputStyles = Record<'box' | 'search' | 'focused' | 'invalid' | 'disabled', ViewStyle> &
  Record<'text' | 'multiline', TextStyle>;

/** The box that text inputs and picker buttons share. */
export function createInputStyles({
  colors,
  tones,
  radii,
  sizes,
  spacing,
  typography,
}: Theme): InputStyles {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.input,
    },
    search: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: {
      borderColor: tones.danger.foreground,
      boxShadow: `0 0 0 1px ${tones.danger.foreground}`,
    },
    disabled: { opacity: 0.55 },
    text: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.rowTitle.fontSize,
      color: colors.heading,
      // The box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 104,
      maxHeight: 220,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
  });
}
