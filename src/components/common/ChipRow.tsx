import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Chip } from './Chip';
import { Row } from './Row';

interface ChipRowProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    count?: number;
    icon?: LucideIcon;
    tone?: Tone;
  }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChipRowProps<Value>): ReactElement {
  const { spacing } = useTheme();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={wrap} style={{ rowGap: 0 }}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={optionValue}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;

  // The negative margin lets the chips scroll through the side padding of a screen, card or sheet.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -spacing.lg }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      {chips}
    </ScrollView>
  );
}
