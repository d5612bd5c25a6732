import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import type { CalendarEvent } from '@/device/adapters';
import { joinDetails } from '@/i18n/joinDetails';
import type { StoredValue } from '@/storage/storedValues';
import { getServicesSummary } from '../job.view';
import { getJobEndTime } from '../schedule/schedule.model';

/** Event ids by job id. An id means nothing on another phone, so it is never synced. */
export const CALENDAR_EVENT_IDS: StoredValue<Record<string, string>> = {
  key: 'jobs.calendarEventIds',
  scope: 'device',
  defaultValue: {},
};

/** A calendar can be shared with outside services, so the event has no price or job notes. */
export function createCalendarEvent(
  job: Pick<Job, 'client' | 'vehicle' | 'lines' | 'scheduledAt' | 'address'>,
): CalendarEvent {
  return {
    title: joinDetails([getVehicleTitle(job.vehicle), job.client.name]),
    startsAt: new Date(job.scheduledAt),
    endsAt: new Date(getJobEndTime(job)),
    location: job.address,
    notes: getServicesSummary(job),
  };
}
