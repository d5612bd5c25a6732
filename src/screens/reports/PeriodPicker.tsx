import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DateTimeInput } from '@/components/forms/DateTimeInput';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import {
  createReportPeriod,
  formatPeriod,
  PERIOD_KINDS,
  shiftPeriod,
  type PeriodKind,
  type ReportPeriod,
} from './reportPeriod.model';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

/** Moving one end past the other takes the other along. */
function CustomRangeFields({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Row align="flex-start">
      <DateTimeInput
        flex={1}
        mode="date"
        label={t('period.from')}
        value={period.from}
        onChange={(from) => onChange({ ...period, from, to: from > period.to ? from : period.to })}
      />
      <DateTimeInput
        flex={1}
        mode="date"
        label={t('period.to')}
        value={period.to}
        onChange={(to) => onChange({ ...period, to, from: to < period.from ? to : period.from })}
      />
    </Row>
  );
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const today = useToday();

  function changeKind(kind: PeriodKind): void {
    const lastDate = period.to < today ? period.to : today;
    if (kind !== 'custom') onChange(createReportPeriod(kind, lastDate));
    else onChange({ kind, from: period.from, to: lastDate });
  }

  return (
    <Stack gap="sm">
      <SegmentedControl<PeriodKind>
        label={t('period.label')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period.kind}
        onChange={changeKind}
      />
      {period.kind === 'custom' ? (
        <CustomRangeFields period={period} onChange={onChange} />
      ) : (
        <Row justify="space-between">
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t('period.previous')}
            onPress={() => onChange(shiftPeriod(period, -1))}
          />
          <Text variant="sectionTitle" align="center" aria-live="polite">
            {formatPeriod(period, format)}
          </Text>
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t('period.next')}
            isDisabled={period.to >= today}
            onPress={() => onChange(shiftPeriod(period, 1))}
          />
        </Row>
      )}
    </Stack>
  );
}
