import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { SectionCard } from '@/components/common/SectionCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import { ListSkeleton } from '@/components/list/ListSkeleton';

interface DashboardSectionProps {
  title: string;
  rows: ReactElement[];
  onSeeAll: () => void;
  isLoading?: boolean;
  /** Without it, a section that has no rows is left out. */
  emptyState?: EmptyStateProps;
}

export function DashboardSection({
  title,
  rows,
  onSeeAll,
  isLoading = false,
  emptyState,
}: DashboardSectionProps): ReactElement | null {
  if (rows.length > 0) {
    return (
      <Stack>
        <SectionHeader title={title} onSeeAll={onSeeAll} />
        <SectionCard isDivided>{rows}</SectionCard>
      </Stack>
    );
  }
  if (!emptyState) return null;
  return (
    <Stack>
      <SectionHeader title={title} />
      {isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <Card padding="xs">
          <EmptyState {...emptyState} isCompact />
        </Card>
      )}
    </Stack>
  );
}
