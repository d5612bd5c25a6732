import type { ReactElement } from 'react';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useMembership } from '@/hooks/useMembership';
import { useReplica, useSyncState } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingEstimateScreen } from '../MissingEstimateScreen';
import { EstimateEditor } from './EstimateEditor';
import { createNewForm, toDuplicateForm, toEstimateForm } from './estimateForm.model';

export function EstimateEditScreen(): ReactElement {
  const { estimateId, sourceId, ...preselection } = useRouteParams<'EstimateEdit'>();
  const { record: estimate, isLoading } = useHistoryRecord('estimates', estimateId ?? sourceId);
  const isReplicaLoaded = useSyncState((state) => state.isLoaded);
  const sources = {
    vehicles: useReplica((replica) => replica.vehicles),
    taxRate: useMembership().shop.taxRate ?? '0',
    today: useToday(),
  };

  // The form reads the vehicle's size once, so it waits for the vehicles to load.
  if (isLoading || !isReplicaLoaded) return <MissingEstimateScreen isLoading />;
  if (!estimateId && !sourceId) {
    return <EstimateEditor defaultValues={createNewForm(preselection, sources)} />;
  }
  if (!estimate) return <MissingEstimateScreen isLoading={false} />;
  if (sourceId) return <EstimateEditor defaultValues={toDuplicateForm(estimate, sources)} />;
  return <EstimateEditor estimate={estimate} defaultValues={toEstimateForm(estimate, sources)} />;
}
