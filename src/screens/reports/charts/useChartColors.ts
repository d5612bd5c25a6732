import { CHART_COLORS } from '@/theme/chartColors';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

export function useChartColors(): Record<Tone, string> {
  return CHART_COLORS[useTheme().colorScheme];
}
