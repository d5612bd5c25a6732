import type Big from 'big.js';
import type { Tone } from '@/theme/tones';

/** Products usually take under a tenth of a detailing price, so half of it deserves a look. */
const LOW_MARGIN_PERCENT = 50;

export function getMarginTone(marginPercent: Big | null): Tone {
  if (marginPercent === null) return 'neutral';
  if (marginPercent.lt(0)) return 'danger';
  return marginPercent.lt(LOW_MARGIN_PERCENT) ? 'warning' : 'success';
}
