import { useContext, useState } from 'react';
import type { ApiClient } from '@/backend/client';
import { ignoreRequestError } from '@/backend/errors';
import { showToast } from '@/components/common/showToast';
import { getCodeMessage, getErrorMessage } from '@/i18n/errorMessages';
import type { SyncEngine } from '@/sync/syncEngine';
import { MembershipContext } from './useMembership';
import { useRuntime } from './useRuntime';

export type ServerActionResult<Value> = { isOk: true; value: Value } | { isOk: false };

export interface ServerAction {
  isRunning: boolean;
  /** `onError` gets the failure in the user's words. By default a toast shows it. */
  run<Value>(
    action: (api: ApiClient) => Promise<Value>,
    onError?: (message: string, error: unknown) => void,
  ): Promise<ServerActionResult<Value>>;
}

function countRejections(sync: SyncEngine): number {
  return sync.store.getState().mutations.filter(({ state }) => state === 'rejected').length;
}

/** Sends the queue, and returns false if the server refused any of it. */
async function drainQueue(sync: SyncEngine): Promise<boolean> {
  const rejectionCount = countRejections(sync);
  await sync.syncRecords();
  return countRejections(sync) <= rejectionCount;
}

/**
 * Runs an action that needs a connection, such as sending an email. In an open shop it drains the
 * queue first, so that the server acts on what the user sees, and pulls the result afterwards.
 */
export function useServerAction(): ServerAction {
  const { api, sync, session } = useRuntime();
  const shopId = useContext(MembershipContext)?.shop.id;
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async run(action, onError = (message) => showToast(message, 'error')) {
      setIsRunning(true);
      try {
        if (shopId && !(await drainQueue(sync))) {
          onError(getCodeMessage('queue_rejected'), null);
          return { isOk: false };
        }
        const value = await action(api);
        // The action has succeeded, so a failed pull is left to the sync loop's retries.
        if (shopId === session.store.getState().shopId)
          await sync.syncRecords().catch(ignoreRequestError);
        return { isOk: true, value };
      } catch (error) {
        onError(getErrorMessage(error), error);
        return { isOk: false };
      } finally {
        setIsRunning(false);
      }
    },
  };
}
