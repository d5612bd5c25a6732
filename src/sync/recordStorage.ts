import { isEstimateClosed } from '@domain/estimates';
import type { Estimate, Job, SyncPage } from '@/backend/types';
import type { Statement, Storage } from '@/storage/storage';
import { COLLECTIONS, type Collection, type RecordChanges, type RecordOf } from './replica';

/** The collections that grow with the shop's history. Their closed records stay in SQLite. */
export type HistoryCollection = 'jobs' | 'estimates';

export interface ClosedRecordFilter {
  status?: Job['status'] | Estimate['status'];
}

/** Returns when a job or an estimate was closed, and null for every other record. */
export function getClosedAt(record: RecordOf<Collection>): string | null {
  if ('completedAt' in record) return record.completedAt ?? record.cancelledAt;
  if ('validUntil' in record && isEstimateClosed(record)) return record.updatedAt;
  return null;
}

export const DELETE_ALL_RECORDS: Statement = { sql: 'DELETE FROM records', params: [] };

function createUpsertStatement(collection: Collection, records: RecordOf<Collection>[]): Statement {
  const rows = records.map((record) => ({ closedAt: getClosedAt(record), record }));
  return {
    sql: `INSERT OR REPLACE INTO records (collection, id, closed_at, client_id, status, data)
          SELECT ?, value ->> '$.record.id', value ->> '$.closedAt', value ->> '$.record.clientId',
                 value ->> '$.record.status', value -> '$.record'
          FROM json_each(?)`,
    params: [collection, JSON.stringify(rows)],
  };
}

export function createPageStatements(page: SyncPage): Statement[] {
  const deletes = page.tombstones.map(({ collection, id }) => ({
    sql: 'DELETE FROM records WHERE collection = ? AND id = ?',
    params: [collection, id],
  }));
  const upserts = COLLECTIONS.flatMap((collection) => {
    const records = page.changes[collection];
    return records?.length ? createUpsertStatement(collection, records) : [];
  });
  return [...(page.isReset ? [DELETE_ALL_RECORDS] : []), ...deletes, ...upserts];
}

/**
 * Closes the estimates that were deleted or that expired with no reply, so that they stay out of
 * memory. By the margin of a day they have expired in every time zone. A pull can reopen one.
 */
export function closeInactiveEstimates(storage: Storage, now: Date): Promise<void> {
  const sql = `
    UPDATE records SET closed_at = ? WHERE collection = 'estimates' AND closed_at IS NULL AND (
      data ->> '$.archivedAt' IS NOT NULL OR
      status = 'sent' AND data ->> '$.clientReply' IS NULL AND
        data ->> '$.validUntil' < date(?, '-1 day')
    )`;
  return storage.write([{ sql, params: [now.toISOString(), now.toISOString()] }]);
}

/** Reads each collection as one JSON array, which parses several times faster than row by row. */
async function selectRecords(
  storage: Storage,
  collections: readonly Collection[],
  condition: Statement,
): Promise<RecordChanges> {
  const rows = await storage.query<{ collection: Collection; json: string }>(
    `SELECT collection, '[' || group_concat(data) || ']' AS json FROM records
     WHERE collection IN (SELECT value FROM json_each(?)) AND ${condition.sql} GROUP BY collection`,
    [JSON.stringify(collections), ...condition.params],
  );
  return Object.fromEntries(rows.map(({ collection, json }) => [collection, JSON.parse(json)]));
}

export function selectOpenRecords(
  storage: Storage,
  collections: readonly Collection[],
): Promise<RecordChanges> {
  return selectRecords(storage, collections, { sql: 'closed_at IS NULL', params: [] });
}

export function selectRecordsById(
  storage: Storage,
  collections: readonly Collection[],
  ids: string[],
): Promise<RecordChanges> {
  const sql = 'id IN (SELECT value FROM json_each(?))';
  return selectRecords(storage, collections, { sql, params: [JSON.stringify(ids)] });
}

/** Returns the `limit` most recently closed records that match `filter`. */
export function selectClosedRecordKeys(
  storage: Storage,
  collection: HistoryCollection,
  { status }: ClosedRecordFilter,
  limit: number,
): Promise<{ id: string; closedAt: string }[]> {
  return storage.query(
    `SELECT id, closed_at AS closedAt FROM records
     WHERE collection = ? AND closed_at IS NOT NULL ${status ? 'AND status = ?' : ''}
     ORDER BY closed_at DESC LIMIT ?`,
    status ? [collection, status, limit] : [collection, limit],
  );
}
