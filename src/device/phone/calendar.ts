import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarAdapter } from '../adapters';
import { getRegionSettings } from './regionSettings';

/** Android's module returns null for a missing event, on which expo-calendar throws a TypeError. */
function isEventNotFoundError(error: unknown): boolean {
  if (Platform.OS === 'android') return error instanceof TypeError;
  return error instanceof Error && 'code' in error && error.code === 'ERR_EVENT_NOT_FOUND';
}

async function findEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  try {
    return await ExpoCalendarEvent.get(eventId);
  } catch (error) {
    if (isEventNotFoundError(error)) return null;
    throw error;
  }
}

async function getWritableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default calendar.
  const calendars = await getCalendars(EntityTypes.EVENT);
  const candidates = calendars.filter((item) => item.allowsModifications && item.isVisible);
  const writableCalendar = candidates.find((item) => item.isPrimary) ?? candidates[0];
  if (!writableCalendar) throw new Error('The phone has no visible, writable calendar.');
  return writableCalendar;
}

export const calendar: CalendarAdapter = {
  async saveEvent({ title, startsAt, endsAt, location, notes }, eventId) {
    const { granted, canAskAgain } = await requestCalendarPermissions();
    if (!granted) return { status: 'denied', canAskAgain };

    // Android refuses an event without a time zone.
    const { timeZone } = getRegionSettings();
    const details = { title, startDate: startsAt, endDate: endsAt, timeZone, location, notes };
    const existingEvent = eventId === null ? null : await findEvent(eventId);
    if (existingEvent) {
      await existingEvent.update(details);
      return { status: 'success', value: existingEvent.id };
    }
    const writableCalendar = await getWritableCalendar();
    const createdEvent = await writableCalendar.createEvent(details);
    return { status: 'success', value: createdEvent.id };
  },
};
