import {
  queryCompletedJobs,
  summarizePendingJobs,
} from '@/screens/billing/history/completedJobIndex';
import type { JobHistory } from '@/screens/billing/history/storedJobs';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';

export interface LastService {
  vehicleId: string;
  serviceId: string;
  /** When the vehicle last had the service, in the shop's time zone. */
  date: string;
}

export function getServiceKey(vehicleId: string, serviceId: string | null): string {
  return `${vehicleId} ${serviceId}`;
}

/** Returns when each vehicle last had each of `serviceIds`. */
export async function listLastServices(
  history: JobHistory,
  serviceIds: readonly string[],
): Promise<LastService[]> {
  if (serviceIds.length === 0) return [];
  const storedRows = await queryCompletedJobs<LastService>(
    history,
    `SELECT vehicle_id AS vehicleId, service.value AS serviceId, max(completed_date) AS date
     FROM completed_jobs, json_each(service_ids) AS service
     WHERE service.value ${IN_JSON_ARRAY} GROUP BY vehicle_id, service.value`,
    [JSON.stringify(serviceIds)],
  );
  const pendingRows = summarizePendingJobs(history).flatMap((summary) =>
    summary.serviceIds.map((serviceId) => ({
      vehicleId: summary.vehicleId,
      serviceId,
      date: summary.completedDate,
    })),
  );
  const latestRowsByKey = new Map<string, LastService>();
  for (const row of [...storedRows, ...pendingRows]) {
    const key = getServiceKey(row.vehicleId, row.serviceId);
    if (row.date > (latestRowsByKey.get(key)?.date ?? '')) latestRowsByKey.set(key, row);
  }
  return [...latestRowsByKey.values()];
}
