import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { createInputStyles } from './inputStyles';

export interface InputProps extends TextInputProps {
  /** The accessible name. Wrap the input in `Field` to show it. */
  label: string;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isDisabled?: boolean;
  variant?: 'field' | 'search';
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  prefix,
  suffix,
  trailing,
  isInvalid,
  isDisabled,
  variant,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, colorScheme, spacing } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only while it knows that one of its own inputs has focus.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    const { target } = event.nativeEvent;
    sheetKeyboardState?.set((state) => ({ ...state, target }));
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    const { target } = event.nativeEvent;
    sheetKeyboardState?.set((state) =>
      state.target === target ? { ...state, target: undefined } : state,
    );
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        variant === 'search' && styles.search,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} />}
      {prefix ? <Text color="muted">{prefix}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        aria-disabled={isDisabled}
        editable={!isDisabled}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.text, inputProps.multiline && styles.multiline, style]}
      />
      {suffix ? <Text color="muted">{suffix}</Text> : null}
      {trailing ? <View style={{ marginRight: -spacing.md }}>{trailing}</View> : null}
    </View>
  );
}
