import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { sumSegments, type ChartSegment } from '../charts/chartSegment';
import { ShareBar } from '../charts/ShareBar';

export interface RankingRow {
  key: string;
  name: string;
  figure: string;
  segments: ChartSegment[];
  caption: string;
  figureCaption: string;
}

interface RankingCardProps<Item> {
  title: string;
  icon: LucideIcon;
  detail?: string;
  /** Largest first. */
  items: readonly Item[];
  toRow: (item: Item) => RankingRow;
}

const COLLAPSED_ROW_COUNT = 5;
const EXPANDED_ROW_COUNT = 50;

export function RankingCard<Item>({
  title,
  icon,
  detail,
  items,
  toRow,
}: RankingCardProps<Item>): ReactElement {
  const { t } = useTranslation('reports');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = items.slice(0, isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT).map(toRow);
  const maxValue = Math.max(...rows.map((row) => sumSegments(row.segments)));
  const hiddenCount = Math.min(items.length, EXPANDED_ROW_COUNT) - COLLAPSED_ROW_COUNT;

  return (
    <SectionCard title={title} icon={icon} detail={detail}>
      {rows.map((row) => (
        <Stack key={row.key} accessible gap="xs">
          <Row justify="space-between" align="baseline">
            <Text variant="bodyStrong" style={{ flex: 1 }}>
              {row.name}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {row.figure}
            </Text>
          </Row>
          <ShareBar segments={row.segments} maxValue={maxValue} />
          <Row justify="space-between">
            <Text variant="secondary">{row.caption}</Text>
            <Text variant="secondary" isTabular>
              {row.figureCaption}
            </Text>
          </Row>
        </Stack>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={isExpanded ? t('showFewer') : t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}
