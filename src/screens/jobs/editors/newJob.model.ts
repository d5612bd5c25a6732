import { z } from 'zod';
import type { EstimateLine } from '@domain/estimates';
import { getServiceTerms } from '@domain/services';
import type { Formatter } from '@/i18n/formatter';
import { findInitialVehicle, workSchema } from '@/screens/services/work.model';
import type { Replica } from '@/sync/replica';
import type { JobParams } from '../params';
import {
  createDefaultSchedule,
  createScheduleOnDate,
  type Schedule,
} from '../schedule/schedule.model';
import { addressSchema, notesSchema } from './jobFields.model';

export const newJobSchema = workSchema.extend({
  schedule: z.custom<Schedule>(),
  address: addressSchema,
  notes: notesSchema,
});

export type NewJobForm = z.input<typeof newJobSchema>;
export type NewJobValues = z.output<typeof newJobSchema>;

interface FormSources {
  replica: Replica;
  format: Formatter;
  now: Date;
  createId(): string;
}

type RequestedLine = Pick<EstimateLine, 'serviceItemId' | 'qty'> & Partial<EstimateLine>;

/** Takes today's name and price for a service, and leaves out a deleted one. */
function createLines(
  requestedLines: readonly RequestedLine[],
  sizeId: string | null,
  { replica, createId }: FormSources,
): EstimateLine[] {
  return requestedLines.flatMap(({ serviceItemId, qty, description = '', unitPrice = '0' }) => {
    const line = { id: createId(), serviceItemId, qty, description, unitPrice };
    if (serviceItemId === null) return line;
    const service = replica.services.get(serviceItemId);
    if (!service || service.archivedAt) return [];
    return {
      ...line,
      description: service.name,
      unitPrice: getServiceTerms(service, sizeId).price,
    };
  });
}

export function createNewJobForm(params: JobParams['JobCreate'], sources: FormSources): NewJobForm {
  const { replica, now, format } = sources;
  const sourceJob = replica.jobs.get(params.sourceJobId ?? '');
  const origin = sourceJob ?? params;
  const vehicle = findInitialVehicle(origin, replica.vehicles);
  const originClient = replica.clients.get(vehicle?.clientId ?? origin.clientId ?? '');
  const client = originClient?.archivedAt ? undefined : originClient;
  const sizeId = vehicle?.sizeId ?? null;
  const requestedLines =
    sourceJob?.lines ?? params.serviceItemIds?.map((serviceItemId) => ({ serviceItemId, qty: 1 }));
  return {
    clientId: client?.id ?? null,
    vehicleId: vehicle?.id ?? null,
    sizeId,
    lines: createLines(requestedLines ?? [], sizeId, sources),
    schedule: params.date
      ? createScheduleOnDate(params.date, now, format)
      : createDefaultSchedule(now, format),
    address: (client && (sourceJob ?? client).address) ?? '',
    notes: '',
  };
}

/** Returns the address after the client changes to `nextClientId`. One that the user typed stays. */
export function getNextAddress(
  { clientId, address }: Pick<NewJobForm, 'clientId' | 'address'>,
  nextClientId: string | null,
  clients: Replica['clients'],
): string {
  const getSavedAddress = (id: string | null): string => clients.get(id ?? '')?.address ?? '';
  const isTyped = address !== '' && address !== getSavedAddress(clientId);
  return isTyped ? address : getSavedAddress(nextClientId);
}
