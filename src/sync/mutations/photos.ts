import { createRequest } from '@/backend/request';
import type { Job } from '@/backend/types';
import type { PhotoFilesAdapter } from '@/device/adapters';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import { changeJob, getJobName } from './jobChanges';

const UPLOAD_TIMEOUT_MS = 120_000;

async function createPhotoForm(
  fields: { id: string } & Record<string, string>,
  photoFiles: PhotoFilesAdapter,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await photoFiles.appendPhotoToForm(form, 'photo', fields.id);
  return form;
}

// A photo's `id` is also its storage key. Its file is saved with `savePhoto` before it is queued.
export const photoMutations = {
  addJobPhoto: defineMutation<{ id: string; jobId: string; kind: Job['photos'][number]['kind'] }>({
    lane: 'photos',
    createRequest: async (photo, photoFiles) =>
      createRequest('post', '/photos', {
        body: await createPhotoForm(photo, photoFiles),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    apply: ({ id, jobId, kind }, context) =>
      changeJob(jobId, context, ({ photos }) => {
        // A pull can bring the photo while its upload still waits for the response.
        if (photos.some((photo) => photo.id === id)) return null;
        const { userId, editedAt: takenAt } = context;
        return { photos: [...photos, { id, storageKey: id, kind, userId, takenAt }] };
      }),
    describe: ({ jobId }, context) => ({
      title: i18n.t('sync:mutations.addJobPhoto', getJobName(jobId, context)),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  addStepPhoto: defineMutation<{ id: string }>({
    lane: 'photos',
    createRequest: async (photo, photoFiles) =>
      createRequest('post', '/sop-photos', {
        body: await createPhotoForm(photo, photoFiles),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    apply: () => ({}),
    describe: () => ({ title: i18n.t('sync:mutations.addStepPhoto') }),
  }),

  deleteJobPhoto: defineMutation<{ id: string; jobId: string }>({
    lane: 'photos',
    createRequest: ({ id }) => createRequest('delete', '/photos/{key}', { params: { key: id } }),
    apply: ({ id, jobId }, context) =>
      changeJob(jobId, context, (job) => ({
        photos: job.photos.filter((photo) => photo.id !== id),
      })),
    describe: ({ jobId }, context) => ({
      title: i18n.t('sync:mutations.deleteJobPhoto', getJobName(jobId, context)),
    }),
  }),
};
