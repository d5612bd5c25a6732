import type { Storage } from '@/storage/storage';
import type { EstimateSummary } from './estimateList.view';

export function selectClosedSummaries(storage: Storage): Promise<EstimateSummary[]> {
  return storage.query(
    `SELECT id, status, client_id AS clientId, data ->> '$.vehicleId' AS vehicleId,
            data ->> '$.number' AS number, data ->> '$.createdAt' AS createdAt, 'closed' AS "group"
     FROM records
     WHERE collection = 'estimates' AND closed_at IS NOT NULL AND data ->> '$.archivedAt' IS NULL`,
  );
}
