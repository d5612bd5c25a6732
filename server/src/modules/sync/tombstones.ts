import type { Write } from '../../context.ts';
import { insertRow } from '../../db/records.ts';
import { tombstones } from './tables.ts';

type Tombstone = Pick<typeof tombstones.$inferInsert, 'collection' | 'recordId' | 'userId'>;

export async function insertTombstone(write: Write, tombstone: Tombstone): Promise<void> {
  const { changeSeq, createId } = write;
  await insertRow(write, tombstones, { ...tombstone, id: createId(), changeSeq });
}
