import { and, eq, isNotNull } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ShopContext, Write } from '../../context.ts';
import { getRow, insertRow, selectRows, selectRowsById, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { Problem } from '../../http/problem.ts';
import { getPhotoPaths } from '../../media/mediaPaths.ts';
import type { PhotoImages } from '../../media/normalizePhoto.ts';
import { deletePhotoFiles, writePhotoFiles } from '../../media/photoFiles.ts';
import { recordClientActivity } from '../clients/service.ts';
import { inspections } from '../inspections/tables.ts';
import { getReadableJob, getDocumentableJob } from '../jobs/access.ts';
import { jobs } from '../jobs/tables.ts';
import type { NewJobPhoto, NewStepPhoto, UploadResult } from './schemas.ts';
import { photos, type PhotoRow } from './tables.ts';

/** Stores the row and the files. Returns false for a retry of a photo that is already stored. */
async function insertPhoto(
  write: Write,
  { id, jobId, kind }: Pick<PhotoRow, 'id' | 'jobId' | 'kind'>,
  images: PhotoImages,
): Promise<boolean> {
  const { config, shop, userId, editedAt: takenAt } = write;
  const checksum = hash('sha256', images.original);
  const [existing] = await selectRowsById(write, photos, [id]);
  if (existing) {
    if (existing.checksum === checksum && existing.jobId === jobId && existing.kind === kind) {
      return false;
    }
    throw new Problem(409, 'id_taken', `Another photo has the id ${id}.`);
  }
  await insertRow(write, photos, { id, storageKey: id, checksum, jobId, kind, userId, takenAt });
  // The shop's lock is held, so no other upload can claim `id` and write to the same paths.
  await writePhotoFiles(config, shop.id, id, images);
  return true;
}

export async function addJobPhoto(context: ShopContext, input: NewJobPhoto): Promise<UploadResult> {
  const { id = context.createId(), jobId, kind, photo } = input;
  const storageKey = await writeShop(context, async (write) => {
    const job = await getDocumentableJob(write, jobId);
    const isNew = await insertPhoto(write, { id, jobId, kind }, photo);
    if (isNew) {
      await updateRecord(write, jobs, jobId);
      await recordClientActivity(write, 'job.photo_added', job);
    }
    return id;
  });
  return { storageKey };
}

export async function addStepPhoto(
  context: ShopContext,
  { id = context.createId(), photo }: NewStepPhoto,
): Promise<UploadResult> {
  const storageKey = await writeShop(context, async (write) => {
    await insertPhoto(write, { id, jobId: null, kind: 'step' }, photo);
    return id;
  });
  return { storageKey };
}

export async function readPhoto(
  context: ShopContext,
  storageKey: string,
  size: keyof PhotoImages,
): Promise<Buffer> {
  const { jobId } = await getRow(context, photos, storageKey);
  if (jobId) await getReadableJob(context, jobId);
  return readFile(getPhotoPaths(context.config, context.shop.id, storageKey)[size]);
}

async function hasSignedInspection(write: Write, jobId: string): Promise<boolean> {
  const where = and(eq(inspections.jobId, jobId), isNotNull(inspections.signedAt));
  return (await selectRows(write, inspections, { where })).length > 0;
}

export async function deleteJobPhoto(context: ShopContext, storageKey: string): Promise<void> {
  await writeShop(context, async (write) => {
    const { db, config, shop } = write;
    const { id, jobId, kind } = await getRow(write, photos, storageKey);
    if (!jobId) {
      throw new Problem(409, 'photo_in_use', `Photo ${id} is a step photo, which jobs may show.`);
    }
    if (kind === 'damage' && (await hasSignedInspection(write, jobId))) {
      throw new Problem(409, 'inspection_signed', `The inspection of job ${jobId} is signed.`);
    }
    await db.delete(photos).where(and(eq(photos.shopId, shop.id), eq(photos.id, id)));
    await updateRecord(write, jobs, jobId);
    await deletePhotoFiles(config, shop.id, [id]);
    return id;
  });
}
