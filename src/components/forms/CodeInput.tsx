import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '@domain/signIn';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { createInputStyles } from './inputStyles';

interface CodeInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** One invisible input covers the cells, so that typing, paste and autofill all work natively. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  error,
  autoFocus,
}: CodeInputProps): ReactElement {
  const inputStyles = useStyles(createInputStyles);
  const styles = useStyles(createStyles);
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Stack gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.cell,
                Boolean(error) && inputStyles.invalid,
                index === activeIndex && inputStyles.focused,
              ]}
            >
              <Text variant="figure">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={colorScheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondaryStrong" tone="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    cell: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: spacing.none },
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
  });
