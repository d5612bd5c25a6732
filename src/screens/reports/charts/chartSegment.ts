import type { Tone } from '@/theme/tones';

/** A part of a bar or a ring. `value` only sets its size, so it is a float. */
export interface ChartSegment {
  value: number;
  tone: Tone;
}

export interface ChartBar {
  axisLabel: string;
  accessibilityLabel: string;
  /** From the bottom up. */
  segments: ChartSegment[];
}

export function sumSegments(segments: readonly ChartSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}
