import { isJobOpen } from '@domain/jobs';
import { getServiceDue, type DueStatus, type ServiceDue } from '@domain/serviceReminders';
import type { Client, Service, Vehicle } from '@/backend/types';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';
import type { Replica } from '@/sync/replica';
import { queryCompletedJobs, summarizePendingJobs } from '../../billing/history/completedJobIndex';
import { type JobHistory } from '../../billing/history/storedJobs';

interface LastService {
  vehicleId: string;
  serviceId: string;
  /** When the vehicle last had the service, in the shop's time zone. */
  date: string;
}

/** A vehicle with the due date of its most pressing service, and every service of that status. */
export interface DueVehicle extends ServiceDue {
  vehicle: Vehicle;
  client: Client;
  services: Service[];
  lastServiceDate: string;
}

const STATUS_RANKS: Record<DueStatus, number> = { due: 0, upcoming: 1, lapsed: 2 };

function getKey(vehicleId: string, serviceId: string | null): string {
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
  const rowsByKey = new Map(storedRows.map((row) => [getKey(row.vehicleId, row.serviceId), row]));
  for (const { vehicleId, completedDate: date, serviceIds: jobServiceIds } of summarizePendingJobs(
    history,
  )) {
    for (const serviceId of jobServiceIds) {
      const key = getKey(vehicleId, serviceId);
      if (date > (rowsByKey.get(key)?.date ?? ''))
        rowsByKey.set(key, { vehicleId, serviceId, date });
    }
  }
  return [...rowsByKey.values()];
}

/** Sorts by status, then by distance from today. */
function compareDue(a: ServiceDue, b: ServiceDue): number {
  return (
    STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
    Math.abs(a.overdueDays) - Math.abs(b.overdueDays)
  );
}

/** Returns a key for each vehicle and service that an open job has booked. */
export function getBookedKeys({ jobs }: Replica): Set<string> {
  return new Set(
    [...jobs.values()]
      .filter(isJobOpen)
      .flatMap((job) => job.lines.map((line) => getKey(job.vehicleId, line.serviceItemId))),
  );
}

/** Leaves out archived records, and the services in `bookedKeys`. */
export function getDueVehicles(
  lastServices: readonly LastService[],
  replica: Pick<Replica, 'services' | 'vehicles' | 'clients'>,
  bookedKeys: ReadonlySet<string>,
  today: string,
): DueVehicle[] {
  const entries = lastServices.flatMap(({ vehicleId, serviceId, date }): DueVehicle | [] => {
    const service = replica.services.get(serviceId);
    const vehicle = replica.vehicles.get(vehicleId);
    const client = vehicle && replica.clients.get(vehicle.clientId);
    if (!service?.repeatIntervalDays || !vehicle || !client) return [];
    if (service.archivedAt || vehicle.archivedAt || client.archivedAt) return [];
    if (bookedKeys.has(getKey(vehicleId, serviceId))) return [];
    const due = getServiceDue(date, service.repeatIntervalDays, today);
    return due ? { ...due, vehicle, client, services: [service], lastServiceDate: date } : [];
  });

  const entriesByVehicleId = new Map<string, DueVehicle>();
  for (const entry of entries.sort(compareDue)) {
    const first = entriesByVehicleId.get(entry.vehicle.id);
    if (!first) entriesByVehicleId.set(entry.vehicle.id, entry);
    else if (first.status === entry.status) first.services.push(...entry.services);
  }
  return [...entriesByVehicleId.values()];
}
