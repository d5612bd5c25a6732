import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../adapters';

type PickerMode = DateTimePickerProps['mode'];

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function parsePickerValue(mode: PickerMode, value: string): Date {
  // A time is placed on a day without a daylight saving change, so that every hour exists.
  return parse(value, patterns[mode], new Date(2020, 0, 15));
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, patterns[mode]);
}
