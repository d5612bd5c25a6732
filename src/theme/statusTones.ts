import type { Tone } from './tones';

/** A status name has the same tone on every kind of record. */
export const STATUS_TONES = {
  // Job
  scheduled: 'info',
  in_progress: 'accent',
  completed: 'success',
  cancelled: 'neutral',
  // Estimate
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  // Payment
  unpaid: 'danger',
  overdue: 'danger',
  partial: 'warning',
  paid: 'success',
  void: 'neutral',
  // Import row
  new: 'success',
  update: 'info',
  error: 'danger',
  // Member
  invited: 'warning',
  active: 'success',
} as const satisfies Record<string, Tone>;

export type Status = keyof typeof STATUS_TONES;
