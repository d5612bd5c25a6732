import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { Tone } from '@/theme/tones';
import { STOCK_FILTERS, type StockFilter } from './inventoryList.view';
import type { ListCriteria } from './useInventoryList';

interface StockFilterChipsProps {
  criteria: ListCriteria;
  matchesByFilter: Record<StockFilter, readonly Product[]>;
  onChange: (changes: Partial<ListCriteria>) => void;
}

const FILTER_TONES: Record<StockFilter, Tone> = {
  all: 'accent',
  low: 'danger',
  recount: 'warning',
};

export function StockFilterChips({
  criteria: { filter, category },
  matchesByFilter,
  onChange,
}: StockFilterChipsProps): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <Stack gap="none">
      <ChipRow
        label={t('list.filter')}
        options={STOCK_FILTERS.map((value) => ({
          value,
          label: t(`list.filters.${value}`),
          count: matchesByFilter[value].length,
          tone: FILTER_TONES[value],
        }))}
        value={filter}
        onChange={(value) => onChange({ filter: value })}
      />
      {category !== null && (
        <Row>
          <Chip
            isSelected
            icon={X}
            label={category || t('uncategorized')}
            onPress={() => onChange({ category: null })}
          />
        </Row>
      )}
    </Stack>
  );
}
