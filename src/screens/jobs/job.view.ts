import type { Job, Member } from '@/backend/types';
import type { Coordinates } from '@/device/adapters';
import { i18n } from '@/i18n/i18n';

export interface ChecklistProgress {
  doneCount: number;
  stepCount: number;
}

/** Counts the steps of `sops`. A tick that outlived its SOP's line is ignored. */
export function getChecklistProgress({
  sops,
  stepChecks,
}: Pick<Job, 'sops' | 'stepChecks'>): ChecklistProgress {
  const doneStepIds = new Set(stepChecks.map((check) => check.sopStepId));
  const steps = sops.flatMap((sop) => sop.steps);
  return {
    doneCount: steps.filter((step) => doneStepIds.has(step.id)).length,
    stepCount: steps.length,
  };
}

export function getServicesSummary({ lines }: Pick<Job, 'lines'>): string {
  return lines.map((line) => line.description).join(', ') || i18n.t('jobs:noServices');
}

/** Names the first service and counts the others, to fit a screen's header. */
export function getJobTitle({ lines }: Pick<Job, 'lines'>): string {
  const [firstLine, ...otherLines] = lines;
  if (!firstLine || otherLines.length === 0) return getServicesSummary({ lines });
  return i18n.t('jobs:detail.title', {
    name: firstLine.description,
    otherCount: otherLines.length,
  });
}

/** Returns when a closed job was closed, and when an open one is scheduled. */
export function getJobDisplayTime(job: Job): string {
  return job.completedAt ?? job.cancelledAt ?? job.scheduledAt;
}

export function getMemberName(member: Member | undefined): string {
  return member?.displayName || member?.email || i18n.t('jobs:formerMember');
}

export function getJobPin({ lat, lng }: Pick<Job, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
