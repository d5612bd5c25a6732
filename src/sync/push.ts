import { ApiError } from '@/backend/errors';
import type { ApiRequest } from '@/backend/request';
import { dependsOn, type Mutation } from './mutation';
import { acknowledgeMutation, rejectMutation } from './mutationQueue';
import { getMutationDefinition } from './mutations/registry';
import type { SyncContext } from './syncContext';

/** These problems end the user's access. They say nothing about the write, so it stays queued. */
export const ACCESS_ERROR_CODES = ['unauthenticated', 'membership_required', 'shop_closed'];

const RETRYABLE_STATUSES = [408, 429];

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    !ACCESS_ERROR_CODES.includes(error.code)
  );
}

/** Sends `mutation` and records the server's answer. Throws when it must be sent again. */
async function pushMutation(
  context: SyncContext,
  mutation: Mutation,
  signal: AbortSignal,
): Promise<void> {
  const definition = getMutationDefinition(mutation.type);
  let request: ApiRequest;
  try {
    request = await definition.createRequest(mutation.payload, context.device.photoFiles);
  } catch {
    return rejectMutation(context, mutation, 'content_unreadable');
  }
  const headers = { 'Idempotency-Key': mutation.id, 'X-Edited-At': mutation.editedAt };
  try {
    await context.api.send({ ...request, headers: { ...request.headers, ...headers } }, signal);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return rejectMutation(context, mutation, error.code);
  }
  await acknowledgeMutation(context, mutation);
}

function getPendingMutations({ store }: SyncContext): Mutation[] {
  return store.getState().mutations.filter(({ state }) => state === 'pending');
}

/** Sends the record lane in order, one at a time, until it is empty or a request fails. */
export async function pushRecords(context: SyncContext, signal: AbortSignal): Promise<void> {
  for (;;) {
    const mutation = getPendingMutations(context).find(({ lane }) => lane === 'records');
    if (!mutation) return;
    await pushMutation(context, mutation, signal);
  }
}

/** Tries each photo whose job is on the server, then throws the first failure, if any. */
export async function pushPhotos(context: SyncContext, signal: AbortSignal): Promise<void> {
  const errors: unknown[] = [];
  for (const mutation of getPendingMutations(context).filter(({ lane }) => lane === 'photos')) {
    const pending = getPendingMutations(context);
    const index = pending.findIndex(({ id }) => id === mutation.id);
    if (index < 0 || pending.slice(0, index).some((other) => dependsOn(mutation, other))) continue;
    await pushMutation(context, mutation, signal).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
