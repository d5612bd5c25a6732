import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '@/device/DeviceContext';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/useTheme';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateTimeInputProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; blank or null when nothing is chosen. */
  value: string | null;
  onChange: (value: string) => void;
  error?: string;
  isDisabled?: boolean;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { colorScheme } = useTheme();
  const format = useFormat();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const isDate = mode === 'date';

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(
      value || (isDate ? format.toLocalDate(new Date()) : format.toLocalTime(new Date())),
    );
  }

  function handleConfirm(nextValue: string): void {
    setPickerValue(null);
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value && format[mode](value)}
        placeholder={t(isDate ? 'field.chooseDate' : 'field.chooseTime')}
        icon={isDate ? Calendar : Clock}
        isInvalid={Boolean(fieldProps.error)}
        isDisabled={isDisabled}
        onPress={openPicker}
      />
      {pickerValue !== null && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          labels={{
            title: fieldProps.label,
            confirm: t('actions.done'),
            cancel: t('actions.cancel'),
          }}
          colorScheme={colorScheme}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}
