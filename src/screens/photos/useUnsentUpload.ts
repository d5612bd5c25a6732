import { useSyncState } from '@/hooks/useReplica';
import type { Mutation } from '@/sync/mutation';
import { findUnsentUpload } from './photos.model';

export function useUnsentUpload(storageKey: string): Mutation | undefined {
  return useSyncState(({ mutations }) => findUnsentUpload(mutations, storageKey));
}
