import type { Storage } from '@/storage/storage';
import type { EstimateSummary } from './estimateList.view';

/** Reads only the index `closed_estimate_summaries`, so its expressions must match that index's. */
export async function selectClosedSummaries(storage: Storage): Promise<EstimateSummary[]> {
  const rows = await storage.query<{ json: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'status', status, 'clientId', client_id, 'vehicleId', data ->> '$.vehicleId',
       'number', data ->> '$.number', 'createdAt', data ->> '$.createdAt', 'group', 'closed'
     )) AS json
     FROM records
     WHERE collection = 'estimates' AND closed_at IS NOT NULL AND data ->> '$.archivedAt' IS NULL`,
  );
  return rows.flatMap(({ json }) => JSON.parse(json));
}
