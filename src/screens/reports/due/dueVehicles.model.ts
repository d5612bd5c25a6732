import { isJobOpen } from '@domain/jobs';
import { getServiceDue, type DueStatus, type ServiceDue } from '@domain/serviceReminders';
import type { Client, Service, Vehicle } from '@/backend/types';
import type { Replica } from '@/sync/replica';
import { getServiceKey, type LastService } from './lastServices';

/** A vehicle with the due date of its most pressing service, and every service of that status. */
export interface DueVehicle extends ServiceDue {
  vehicle: Vehicle;
  client: Client;
  services: Service[];
  lastServiceDate: string;
}

const STATUS_RANKS: Record<DueStatus, number> = { due: 0, upcoming: 1, lapsed: 2 };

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
      .flatMap((job) => job.lines.map((line) => getServiceKey(job.vehicleId, line.serviceItemId))),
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
    if (bookedKeys.has(getServiceKey(vehicleId, serviceId))) return [];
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

export function formatServiceNames({ services }: DueVehicle): string {
  return services.map((service) => service.name).join(', ');
}
