import { z } from 'zod';
import { isJobOpen } from '@domain/jobs';
import { JOB_PHOTO_KINDS } from '@domain/photos';
import type { Job } from '@/backend/types';
import { getMentionedIds, type Mutation } from '@/sync/mutation';
import { getActiveRecords, type Replica } from '@/sync/replica';
import type { PhotoVariant } from './photoCache';

export type JobPhoto = Job['photos'][number];

const UPLOAD_TYPES = ['addJobPhoto', 'addStepPhoto'];

const jobPhotoPayloadSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  kind: z.enum(JOB_PHOTO_KINDS),
});

/** Returns the upload of `storageKey` if it is pending or was rejected. */
export function findUnsentUpload(
  mutations: readonly Mutation[],
  storageKey: string,
): Mutation | undefined {
  return mutations.find(
    (mutation) =>
      UPLOAD_TYPES.includes(mutation.type) &&
      mutation.state !== 'acknowledged' &&
      getMentionedIds(mutation).includes(storageKey),
  );
}

/** Returns the job's photos, then those that the server refused, which the replica leaves out. */
export function listJobPhotos(
  job: Pick<Job, 'id' | 'photos'>,
  mutations: readonly Mutation[],
): JobPhoto[] {
  const rejectedPhotos = mutations
    .filter(({ type, state }) => type === 'addJobPhoto' && state === 'rejected')
    .flatMap(({ payload, userId, editedAt }) => {
      const { id, jobId, kind } = jobPhotoPayloadSchema.parse(payload);
      return jobId === job.id ? { id, storageKey: id, kind, userId, takenAt: editedAt } : [];
    });
  return [...job.photos, ...rejectedPhotos];
}

/** Returns the photos that must show with no signal: all step photos, and those of open jobs. */
export function listOfflinePhotos({ sops, jobs }: Pick<Replica, 'sops' | 'jobs'>): PhotoVariant[] {
  const openJobs = [...jobs.values()].filter(isJobOpen);
  const steps = [...openJobs.flatMap((job) => job.sops), ...getActiveRecords(sops)].flatMap(
    (sop) => sop.steps,
  );
  const stepPhotoKeys = new Set(steps.flatMap((step) => step.photoKey ?? []));
  return [
    ...[...stepPhotoKeys].map((storageKey): PhotoVariant => ({ storageKey, size: 'original' })),
    ...openJobs
      .flatMap((job) => job.photos)
      .map(({ storageKey }): PhotoVariant => ({ storageKey, size: 'thumbnail' })),
  ];
}

/** Includes every id in the queue and in "Not saved": the phone may hold the only copy. */
export function getNeededStorageKeys(
  replica: Pick<Replica, 'sops' | 'jobs'>,
  mutations: readonly Mutation[],
): Set<string> {
  return new Set([
    ...listOfflinePhotos(replica).map(({ storageKey }) => storageKey),
    ...mutations.flatMap(getMentionedIds),
  ]);
}
