/** The kinds of photo on a job. `damage` belongs to the check-in inspection. */
export const JOB_PHOTO_KINDS = ['before', 'after', 'damage'] as const;
export type JobPhotoKind = (typeof JOB_PHOTO_KINDS)[number];
