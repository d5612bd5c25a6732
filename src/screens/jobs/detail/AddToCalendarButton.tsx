import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { useDevice } from '@/device/DeviceContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import { CALENDAR_EVENT_IDS, createCalendarEvent } from './calendarEvent.model';

export function AddToCalendarButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { calendar, links } = useDevice();
  const [eventIds, setEventIds] = useStoredValue(CALENDAR_EVENT_IDS);
  const [status, setStatus] = useState<'idle' | 'saving' | 'denied' | 'failed'>('idle');
  const eventId = eventIds[job.id] ?? null;

  async function saveEvent(): Promise<void> {
    setStatus('saving');
    try {
      const result = await calendar.saveEvent(createCalendarEvent(job), eventId);
      if (result.status === 'success') {
        await setEventIds({ ...eventIds, [job.id]: result.value });
        showToast(t(eventId ? 'calendar.updated' : 'calendar.added'));
      }
      setStatus(result.status === 'denied' ? 'denied' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t('calendar.denied')}
          action={{ label: t('common:actions.openSettings'), onPress: links.openSettings }}
        />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('calendar.failed')} />}
      <Button
        variant="secondary"
        icon={eventId ? CalendarCheck : CalendarPlus}
        label={t(eventId ? 'calendar.update' : 'calendar.add')}
        isLoading={status === 'saving'}
        onPress={saveEvent}
      />
    </>
  );
}
