import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { press } from '@test/press';
import { buildJob } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { CalendarAdapter } from '@/device/adapters';
import { AddToCalendarButton } from './AddToCalendarButton';
import { CALENDAR_EVENT_IDS } from './calendarEvent.model';

const job = buildJob({ address: '1 Main St', notes: 'Collect $150 in cash' });

async function addToCalendar(saveEvent: CalendarAdapter['saveEvent']) {
  const device = createFakeDevice({ calendar: { saveEvent } });
  const rendered = await renderScreen(() => <AddToCalendarButton job={job} />, { device });
  await press('Add to calendar');
  return rendered;
}

function createGrantedCalendar() {
  return jest.fn().mockResolvedValue({ status: 'success', value: 'event-1' });
}

describe('Add to calendar', () => {
  it('saves an event with no price', async () => {
    const saveEvent = createGrantedCalendar();

    await addToCalendar(saveEvent);

    expect(saveEvent.mock.calls[0][0]).toEqual({
      title: '2021 Toyota Tacoma · Test Client',
      startsAt: new Date('2026-06-02T14:00:00Z'),
      endsAt: new Date('2026-06-02T16:00:00Z'),
      location: '1 Main St',
      notes: 'Full Detail',
    });
  });

  it('updates the same event the second time', async () => {
    const saveEvent = createGrantedCalendar();
    await addToCalendar(saveEvent);

    await press('Update in calendar');

    expect(saveEvent.mock.calls.map(([, eventId]) => eventId)).toEqual([null, 'event-1']);
  });

  it('keeps the event id on the phone, and sends it nowhere', async () => {
    const { runtime, getMutations } = await addToCalendar(createGrantedCalendar());

    const { values } = await runtime.restart();

    expect(values.getValue(CALENDAR_EVENT_IDS)).toEqual({ [job.id]: 'event-1' });
    expect(getMutations()).toEqual([]);
  });

  it('shows a message and saves no event id when the permission is denied', async () => {
    const { runtime } = await addToCalendar(async () => ({ status: 'denied', canAskAgain: false }));

    expect(screen.getByText('Calendar access is off, so nothing was added.')).toBeTruthy();
    expect(runtime.values.getValue(CALENDAR_EVENT_IDS)).toEqual({});
  });

  it('shows an error when the calendar fails', async () => {
    await addToCalendar(() => Promise.reject(new Error('No writable calendar exists.')));

    expect(screen.getByRole('alert')).toHaveTextContent(/The event could not be saved/);
  });
});
