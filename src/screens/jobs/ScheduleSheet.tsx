import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/common/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormat } from '@/i18n/useFormat';
import { createDefaultSchedule, type Schedule } from './schedule/schedule.model';
import { ScheduleFields } from './schedule/ScheduleFields';

interface ScheduleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  confirmLabel: string;
  /** The job's length, for its end time and the overlap warning. */
  durationMin: number;
  /** The job being rescheduled. Without it the sheet starts from `createDefaultSchedule`. */
  job?: Schedule & { id: string };
  /** Runs after the sheet has closed itself. */
  onConfirm: (schedule: Schedule) => void;
}

function OpenScheduleSheet({
  confirmLabel,
  durationMin,
  job,
  onConfirm,
  ...sheetProps
}: ScheduleSheetProps): ReactElement {
  const { clock } = useRuntime();
  const format = useFormat();
  const [schedule, setSchedule] = useState<Schedule>(() =>
    job
      ? { scheduledAt: job.scheduledAt, assigneeId: job.assigneeId }
      : createDefaultSchedule(clock.getNow(), format),
  );

  function confirmSchedule(): void {
    sheetProps.onClose();
    onConfirm(schedule);
  }

  return (
    <Sheet {...sheetProps} action={{ label: confirmLabel, onPress: confirmSchedule }}>
      <ScheduleFields
        value={schedule}
        onChange={setSchedule}
        durationMin={durationMin}
        jobId={job?.id}
      />
    </Sheet>
  );
}

/** Asks for a date, a time and a detailer. Each opening starts from `job` again. */
export function ScheduleSheet(props: ScheduleSheetProps): ReactElement | null {
  return props.isOpen ? <OpenScheduleSheet {...props} /> : null;
}
