import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipRow } from '../common/ChipRow';
import { Stack } from '../common/Stack';
import { normalizeText } from '../list/searchIndex';
import { TextField, type TextFieldProps } from './TextField';

interface SuggestionFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  suggestions: readonly string[];
  /** The accessible name of the chips. */
  suggestionsLabel: string;
}

const MAX_SUGGESTION_COUNT = 12;

/** Free text, with a chip for each of `suggestions` that contains what has been typed. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  suggestionsLabel,
  ...fieldProps
}: SuggestionFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const query = normalizeText(field.value.trim());
  const options = suggestions
    .filter((text) => text !== '' && text !== field.value && normalizeText(text).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((text) => ({ value: text, label: text }));

  return (
    <Stack gap="xs">
      <TextField {...fieldProps} />
      {options.length > 0 && (
        <ChipRow
          label={suggestionsLabel}
          options={options}
          value={null}
          onChange={field.onChange}
        />
      )}
    </Stack>
  );
}
