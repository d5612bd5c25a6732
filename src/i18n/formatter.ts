import { createDateFormatter, type DateFormatter, type DateSettings } from './dateFormatter';
import {
  createNumberFormatter,
  type NumberFormatter,
  type NumberSettings,
} from './numberFormatter';

export type FormatSettings = NumberSettings & DateSettings;
export type Formatter = NumberFormatter & DateFormatter & { settings: FormatSettings };

export function createFormatter(settings: FormatSettings): Formatter {
  return { ...createNumberFormatter(settings), ...createDateFormatter(settings), settings };
}
