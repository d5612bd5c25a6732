import type { ThemePreference } from '@/theme/theme';
import type { StoredValue } from './storedValues';

export const THEME_PREFERENCE: StoredValue<ThemePreference> = {
  key: 'themePreference',
  scope: 'device',
  defaultValue: 'system',
};
