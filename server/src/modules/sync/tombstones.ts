import type { Write } from '../../context.ts';
import { tombstones } from './tables.ts';

type Tombstone = Pick<typeof tombstones.$inferInsert, 'collection' | 'recordId' | 'userId'>;

export async function insertTombstone(write: Write, tombstone: Tombstone): Promise<void> {
  const { db, shop, changeSeq, createId } = write;
  await db.insert(tombstones).values({ ...tombstone, id: createId(), shopId: shop.id, changeSeq });
}
