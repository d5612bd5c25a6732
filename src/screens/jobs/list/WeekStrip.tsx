import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { getWeekDates } from './jobList.view';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  today: string;
  getJobCount: (date: string) => number;
  /** Null shows every day. */
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
}

export function WeekStrip({
  today,
  getJobCount,
  selectedDate,
  onSelect,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const [weekOffset, setWeekOffset] = useState(0);
  const dates = getWeekDates(today, weekOffset);
  const firstDate = dates[0] ?? today;
  const lastDate = dates.at(-1) ?? today;
  const isOneMonth = format.date(firstDate, 'month') === format.date(lastDate, 'month');
  const start = format.date(firstDate, 'monthAndDay');
  const end = format.date(lastDate, isOneMonth ? 'day' : 'monthAndDay');

  function showAllDays(): void {
    setWeekOffset(0);
    onSelect(null);
  }

  return (
    <Stack gap="none">
      <Row gap="none">
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {t('week.range', { start, end })}
        </Text>
        {(selectedDate !== null || weekOffset !== 0) && (
          <Button variant="ghost" size="small" label={t('week.allDays')} onPress={showAllDays} />
        )}
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('week.previous')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('week.next')}
          onPress={() => setWeekOffset(weekOffset + 1)}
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
            onPress={() => onSelect(date === selectedDate ? null : date)}
          />
        ))}
      </Row>
    </Stack>
  );
}
