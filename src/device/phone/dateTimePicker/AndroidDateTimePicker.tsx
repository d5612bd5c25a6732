import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../adapters';
import { getRegionSettings } from '../regionSettings';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** Uses the imperative API: the component resets the selection whenever a callback prop changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  labels: { confirm, cancel },
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour: getRegionSettings().uses24HourClock,
      positiveButton: { label: confirm },
      negativeButton: { label: cancel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(console.warn);
    };
  }, [mode, value, confirm, cancel]);

  return null;
}
