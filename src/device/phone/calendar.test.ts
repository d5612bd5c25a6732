import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
jest.mock('./regionSettings', () => ({
  getRegionSettings: () => ({ timeZone: 'America/Chicago' }),
}));

const library = jest.requireMock('expo-calendar');
const createEvent = jest.fn();
const event = {
  title: 'Full detail',
  startsAt: new Date('2026-03-02T15:00:00Z'),
  endsAt: new Date('2026-03-02T17:00:00Z'),
  location: null,
  notes: 'Blue wagon',
};
const notFoundError = Platform.select<Error>({
  ios: Object.assign(new Error('Event could not be found'), { code: 'ERR_EVENT_NOT_FOUND' }),
  android: new TypeError('Object.setPrototypeOf called on null or undefined'),
});

beforeEach(() => {
  jest.clearAllMocks();
  createEvent.mockResolvedValue({ id: 'new-event' });
  library.requestCalendarPermissions.mockResolvedValue({ granted: true, canAskAgain: true });
  library.getDefaultCalendarSync.mockReturnValue({ createEvent });
  library.getCalendars.mockResolvedValue([
    { allowsModifications: false, isVisible: true },
    { allowsModifications: true, isVisible: false },
    { allowsModifications: true, isVisible: true, createEvent },
  ]);
});

it("creates the event in a writable calendar, in the phone's time zone", async () => {
  await calendar.saveEvent(event, null);

  expect(createEvent).toHaveBeenCalledWith({
    title: 'Full detail',
    startDate: new Date('2026-03-02T15:00:00Z'),
    endDate: new Date('2026-03-02T17:00:00Z'),
    timeZone: 'America/Chicago',
    location: null,
    notes: 'Blue wagon',
  });
});

it('updates an event that still exists', async () => {
  const update = jest.fn();
  library.ExpoCalendarEvent.get.mockResolvedValue({ id: 'old-event', update });

  const result = await calendar.saveEvent(event, 'old-event');

  expect(result).toEqual({ status: 'success', value: 'old-event' });
  expect(update).toHaveBeenCalledWith(expect.objectContaining({ title: 'Full detail' }));
});

it('creates a new event when the user deleted the old one', async () => {
  library.ExpoCalendarEvent.get.mockRejectedValue(notFoundError);

  expect(await calendar.saveEvent(event, 'old-event')).toEqual({
    status: 'success',
    value: 'new-event',
  });
});

it('throws, rather than adding a duplicate, when the lookup fails', async () => {
  library.ExpoCalendarEvent.get.mockRejectedValue(new Error('Calendar store unavailable'));

  await expect(calendar.saveEvent(event, 'old-event')).rejects.toThrow('store unavailable');
});

it('saves nothing when the permission is denied', async () => {
  library.requestCalendarPermissions.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await calendar.saveEvent(event, null)).toEqual({ status: 'denied', canAskAgain: false });
  expect(createEvent).not.toHaveBeenCalled();
});

it('throws when the phone has no writable calendar', async () => {
  library.getCalendars.mockResolvedValue([]);
  library.getDefaultCalendarSync.mockImplementation(() => {
    throw new Error('Could not find default calendar');
  });

  await expect(calendar.saveEvent(event, null)).rejects.toThrow('calendar');
});
