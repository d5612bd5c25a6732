import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WinRate } from '@domain/winRate';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { STATUS_TONES } from '@/theme/statusTones';
import { sumSegments } from '../charts/chartSegment';
import { DonutChart } from '../charts/DonutChart';
import { LegendItem } from '../charts/LegendItem';

export function WinRateCard({ winRate }: { winRate: WinRate }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const decided = [
    {
      label: t('common:status.accepted'),
      value: winRate.acceptedCount,
      tone: STATUS_TONES.accepted,
    },
    {
      label: t('common:status.declined'),
      value: winRate.declinedCount,
      tone: STATUS_TONES.declined,
    },
    { label: t('common:status.expired'), value: winRate.expiredCount, tone: STATUS_TONES.expired },
  ];
  const awaiting = {
    label: t('estimates.awaiting'),
    value: winRate.awaitingCount,
    tone: STATUS_TONES.sent,
  };
  const outcomes = [...decided, awaiting];
  const sentCount = sumSegments(outcomes);

  return (
    <SectionCard
      title={t('estimates.title')}
      icon={FileCheck}
      detail={sentCount > 0 ? t('estimates.sentCount', { count: sentCount }) : undefined}
    >
      {sentCount === 0 ? (
        <Text color="muted">{t('estimates.none')}</Text>
      ) : (
        <Row gap="xl">
          <DonutChart
            segments={decided}
            value={
              winRate.percent ? `${format.decimal(winRate.percent, 0)}%` : format.percent(null)
            }
            caption={t('estimates.winRate')}
          />
          <Stack flex={1} gap="sm">
            {outcomes.map(({ label, value, tone }) => (
              <LegendItem key={tone} label={label} value={format.decimal(value)} tone={tone} />
            ))}
          </Stack>
        </Row>
      )}
    </SectionCard>
  );
}
