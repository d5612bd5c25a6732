import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/common/ChipRow';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DateTimeInput } from '@/components/forms/DateTimeInput';
import { Field } from '@/components/forms/Field';
import { useActiveRecords } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getMemberName } from '../job.view';
import { OverlapWarning } from './OverlapWarning';
import { getEndTime, type Schedule } from './schedule.model';

interface ScheduleFieldsProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  durationMin: number;
  /** The job being rescheduled, which cannot overlap itself. */
  jobId?: string;
}

const UNASSIGNED = 'unassigned';

export function ScheduleFields({
  value,
  onChange,
  durationMin,
  jobId,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const memberOptions = useActiveRecords('members')
    .filter((member) => member.status === 'active')
    .map((member) => ({ value: member.id, label: getMemberName(member) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const date = format.toLocalDate(value.scheduledAt);
  const time = format.toLocalTime(value.scheduledAt);

  function setDateTime(nextDate: string, nextTime: string): void {
    onChange({ ...value, scheduledAt: format.toInstant(nextDate, nextTime) });
  }

  return (
    <>
      <Stack gap="sm">
        <Row align="flex-start">
          <DateTimeInput
            flex={5}
            mode="date"
            label={t('schedule.date')}
            value={date}
            onChange={(nextDate) => setDateTime(nextDate, time)}
          />
          <DateTimeInput
            flex={4}
            mode="time"
            label={t('schedule.time')}
            value={time}
            onChange={(nextTime) => setDateTime(date, nextTime)}
          />
        </Row>
        {durationMin > 0 && (
          <Text variant="secondary">
            {t('schedule.endsAt', {
              duration: format.duration(durationMin),
              time: format.time(getEndTime(value.scheduledAt, durationMin)),
            })}
          </Text>
        )}
      </Stack>
      <Field label={t('schedule.detailer')}>
        <ChipRow
          wrap
          label={t('schedule.detailer')}
          options={[{ value: UNASSIGNED, label: t('unassigned') }, ...memberOptions]}
          value={value.assigneeId ?? UNASSIGNED}
          onChange={(id) => onChange({ ...value, assigneeId: id === UNASSIGNED ? null : id })}
        />
      </Field>
      <OverlapWarning {...value} durationMin={durationMin} jobId={jobId} />
    </>
  );
}
