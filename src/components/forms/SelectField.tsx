import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerSheetProps } from '../common/PickerSheet';
import { Field, type BoundFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues, Output, Value extends string>
  extends
    BoundFieldProps<Values, Output>,
    Pick<PickerSheetProps<Value>, 'options' | 'createAction' | 'emptyMessage'> {
  /** Names the row that sets an optional field to null. Defaults to "None". */
  noneLabel?: string;
}

export function SelectField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  options,
  createAction,
  emptyMessage,
  noneLabel,
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Values, Output, Value>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const clearAction = { label: noneLabel ?? t('picker.none'), onPress: () => field.onChange(null) };

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === field.value)?.label}
        placeholder={noneLabel}
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Value>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        createAction={createAction}
        clearAction={fieldProps.isOptional ? clearAction : undefined}
        emptyMessage={emptyMessage}
      />
    </Field>
  );
}
