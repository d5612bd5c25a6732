import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

const MAX_STEP_COUNT = 4;
const ROUND_FACTORS = [1, 2, 2.5, 5, 10];
/** The top of the axis of a chart without values. */
const EMPTY_AXIS_MAX = 100;

/** Returns round axis values from 0 up to the first that is at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const axisMax = maxValue > 0 ? maxValue : EMPTY_AXIS_MAX;
  const minStep = axisMax / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(axisMax / step) + 1 }, (_, index) => index * step);
}

/** Hermes on iOS has no compact number notation. */
export function formatAxisTick(value: number, format: Formatter): string {
  if (value >= 1e6) return i18n.t('reports:chart.millions', { value: format.decimal(value / 1e6) });
  if (value >= 1e3)
    return i18n.t('reports:chart.thousands', { value: format.decimal(value / 1e3) });
  return format.decimal(value);
}
