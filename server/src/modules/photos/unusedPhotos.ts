import { and, eq, inArray, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Dependencies, ShopScope, Write } from '../../context.ts';
import { isAnyOf, updateRecords } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { deletePhotoFiles } from '../../media/photoFiles.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions.ts';
import { inspections } from '../inspections/tables.ts';
import { jobs } from '../jobs/tables.ts';
import { createShopScope } from '../shops/service.ts';
import { shops } from '../shops/tables.ts';
import { sops } from '../sops/tables.ts';
import { photos } from './tables.ts';

/** A phone can be offline for this long, and then send a job, SOP or mark that uses the photo. */
const UNUSED_PHOTO_LIFETIME_MS = SESSION_IDLE_TIMEOUT_MS;

/** These kinds are shown only through a step or a mark. */
const isLinkedKind = inArray(photos.kind, ['step', 'damage']);

/** Returns the keys in the shop's SOPs, archived or not, in its jobs' copies of them, and in marks. */
async function selectUsedKeys({ db, shop }: ShopScope): Promise<string[]> {
  const { rows } = await db.execute<{ key: string | null }>(sql`
    select jsonb_path_query(steps, '$[*].photoKey') as key from ${sops} where shop_id = ${shop.id}
    union select jsonb_path_query(sops, '$[*].steps[*].photoKey') from ${jobs} where shop_id = ${shop.id}
    union select jsonb_path_query(marks, '$[*].photoKeys[*]') from ${inspections} where shop_id = ${shop.id}`);
  return rows.flatMap((row) => row.key ?? []);
}

async function updateUnusedSince(scope: ShopScope): Promise<void> {
  const { db, shop, getNow } = scope;
  const isInShop = eq(photos.shopId, shop.id);
  const isUsed = isAnyOf(photos.id, await selectUsedKeys(scope));
  await db
    .update(photos)
    .set({ unusedSince: null })
    .where(and(isInShop, isUsed, isNotNull(photos.unusedSince)));
  await db
    .update(photos)
    .set({ unusedSince: getNow().toISOString() })
    .where(and(isInShop, isLinkedKind, not(isUsed), isNull(photos.unusedSince)));
}

function isExpired({ shop, getNow }: ShopScope): SQL | undefined {
  const cutoff = new Date(getNow().getTime() - UNUSED_PHOTO_LIFETIME_MS).toISOString();
  return and(eq(photos.shopId, shop.id), lt(photos.unusedSince, cutoff));
}

async function deleteExpiredPhotos(write: Write): Promise<string> {
  const { db, config, shop } = write;
  // A write may have used a photo again before this one got the shop's lock.
  await updateUnusedSince(write);
  const deletedPhotos = await db.delete(photos).where(isExpired(write)).returning();
  const jobIds = deletedPhotos.flatMap((photo) => photo.jobId ?? []);
  await updateRecords(write, jobs, isAnyOf(jobs.id, jobIds));
  const storageKeys = deletedPhotos.map((photo) => photo.storageKey);
  await deletePhotoFiles(config, shop.id, storageKeys);
  return shop.id;
}

/** Deletes the step and damage photos to which nothing has referred for 60 days. */
export async function deleteUnusedPhotos(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const shopIds = db.selectDistinct({ id: photos.shopId }).from(photos).where(isLinkedKind);
  for (const shop of await db.select().from(shops).where(inArray(shops.id, shopIds))) {
    const scope = createShopScope(dependencies, shop, null);
    await updateUnusedSince(scope);
    if ((await db.$count(photos, isExpired(scope))) > 0)
      await writeShop(scope, deleteExpiredPhotos);
  }
}
