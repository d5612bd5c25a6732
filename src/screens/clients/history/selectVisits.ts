import type { Storage } from '@/storage/storage';
import type { Visit } from './visits.model';

/** Reads the client's completed jobs from SQLite without their checklists, usage and photos. */
export async function selectVisits(storage: Storage, clientId: string): Promise<Visit[]> {
  const rows = await storage.query<{ json: string }>(
    `SELECT json_object(
       'id', id, 'vehicleId', data -> '$.vehicleId', 'completedAt', closed_at,
       'lines', data -> '$.lines', 'discount', data -> '$.discount'
     ) AS json
     FROM records WHERE collection = 'jobs' AND client_id = ? AND status = 'completed'`,
    [clientId],
  );
  return rows.map(({ json }) => JSON.parse(json));
}
