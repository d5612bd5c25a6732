import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { getWeekDates } from './jobList.view';
import type { JobCriteria } from './useJobCriteria';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  criteria: JobCriteria;
  onChange: (changes: Partial<JobCriteria>) => void;
  getJobCount: (date: string) => number;
}

/** Starts today, since an earlier day has no open jobs: they are overdue, and count as today's. */
export function WeekStrip({ criteria, onChange, getJobCount }: WeekStripProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const today = useToday();
  const { date: selectedDate, weekOffset } = criteria;
  const dates = getWeekDates(today, weekOffset);
  const firstDate = dates[0] ?? today;
  const lastDate = dates.at(-1) ?? today;
  const isOneMonth = format.date(firstDate, 'month') === format.date(lastDate, 'month');
  const start = format.date(firstDate, 'monthAndDay');
  const end = format.date(lastDate, isOneMonth ? 'day' : 'monthAndDay');

  return (
    <Stack gap="none">
      <Row gap="none">
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {t('week.range', { start, end })}
        </Text>
        {(selectedDate !== null || weekOffset !== 0) && (
          <Button
            variant="ghost"
            size="small"
            label={t('week.allDays')}
            onPress={() => onChange({ date: null, weekOffset: 0 })}
          />
        )}
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('week.previous')}
          isDisabled={weekOffset === 0}
          onPress={() => onChange({ weekOffset: weekOffset - 1 })}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('week.next')}
          onPress={() => onChange({ weekOffset: weekOffset + 1 })}
        />
      </Row>
      <Row gap="none" justify="space-between" style={{ marginHorizontal: -2 }}>
        {dates.map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            jobCount={getJobCount(date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onChange({ date: date === selectedDate ? null : date })}
          />
        ))}
      </Row>
    </Stack>
  );
}
