import { useState } from 'react';
import type { Estimate } from '@/backend/types';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { EstimateFields } from '@/sync/mutations/estimates';
import { getEstimateChanges } from './estimateForm.model';

/**
 * Returns the editor's save action, which creates a draft when there is no `estimate` to update.
 * It also asks before a dirty form closes.
 */
export function useSaveEstimate(
  estimate: Estimate | undefined,
  isDirty: boolean,
): (fields: EstimateFields) => Promise<void> {
  const { createId } = useDevice();
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const markSaved = useDiscardGuard(isDirty);
  const [original] = useState(estimate);

  async function createEstimate(fields: EstimateFields): Promise<void> {
    const id = createId();
    if (!(await mutate('createEstimate', { id, ...fields }))) return;
    markSaved();
    navigation.replace('EstimateDetail', { estimateId: id });
  }

  async function updateEstimate(id: string, changes: Partial<EstimateFields>): Promise<void> {
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await mutate('updateEstimate', { id, changes }))) return;
    markSaved();
    navigation.goBack();
  }

  return (fields) =>
    estimate && original
      ? updateEstimate(original.id, getEstimateChanges(original, fields))
      : createEstimate(fields);
}
