import type { JobStatus } from '@domain/jobs';

export type JobSectionName =
  | 'schedule'
  | 'site'
  | 'services'
  | 'checklist'
  | 'inspection'
  | 'photos'
  | 'usage'
  | 'comments'
  | 'billing';

/** What the user needs next comes first: the visit, then the work, then the result. */
export const SECTIONS_BY_STATUS: Record<JobStatus, JobSectionName[]> = {
  scheduled: [
    'schedule',
    'site',
    'services',
    'inspection',
    'checklist',
    'photos',
    'usage',
    'comments',
    'billing',
  ],
  in_progress: [
    'checklist',
    'photos',
    'inspection',
    'usage',
    'comments',
    'services',
    'billing',
    'schedule',
    'site',
  ],
  completed: [
    'services',
    'billing',
    'photos',
    'usage',
    'comments',
    'inspection',
    'schedule',
    'site',
    'checklist',
  ],
  cancelled: [
    'schedule',
    'services',
    'billing',
    'comments',
    'photos',
    'inspection',
    'checklist',
    'site',
  ],
};
