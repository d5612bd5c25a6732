import type { ReactElement } from 'react';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingEstimateScreen } from '../MissingEstimateScreen';
import { EstimateDetail } from './EstimateDetail';

export function EstimateDetailScreen(): ReactElement {
  const { estimateId } = useRouteParams<'EstimateDetail'>();
  const { record: estimate, isLoading } = useHistoryRecord('estimates', estimateId);
  if (!estimate || estimate.archivedAt) return <MissingEstimateScreen isLoading={isLoading} />;
  return <EstimateDetail key={estimate.id} estimate={estimate} />;
}
