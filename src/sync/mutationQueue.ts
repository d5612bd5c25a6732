import { getWithDependents, type Mutation } from './mutation';
import { getMutationDefinition } from './mutations/registry';
import {
  createDeleteStatement,
  createInsertStatement,
  createUpdateStatement,
} from './mutationStorage';
import type { SyncContext } from './syncContext';
import { applyMutation, getShop, setStateAndReplay } from './syncStore';

/** Returns the corrected time, kept after the queue's last edit even if the clock was set back. */
function getEditTime({ clock, store }: SyncContext): string {
  const lastMutation = store.getState().mutations.findLast(({ state }) => state !== 'rejected');
  const earliestMs = lastMutation ? Date.parse(lastMutation.editedAt) + 1 : 0;
  return new Date(Math.max(clock.getNow().getTime(), earliestMs)).toISOString();
}

/**
 * Returns the last of `queue` if `mutation` supersedes it. That one may be in flight: its answer
 * then updates nothing, and `mutation` follows with its own idempotency key and a later `editedAt`.
 */
function getSupersededMutations(queue: Mutation[], mutation: Mutation): Mutation[] {
  const { type, userId, payload } = mutation;
  const previous = queue.at(-1);
  if (previous?.state !== 'pending' || previous.type !== type || previous.userId !== userId) {
    return [];
  }
  return getMutationDefinition(type).supersedes?.(payload, previous.payload) ? [previous] : [];
}

/** Saves a mutation to SQLite, then shows its effect. */
export async function enqueueMutation(
  context: SyncContext,
  { type, payload: input, userId }: Pick<Mutation, 'type' | 'payload' | 'userId'>,
): Promise<void> {
  const { store, storage, device } = context;
  const { replica } = store.getState();
  const shop = getShop(replica);
  if (!shop) throw new Error(`Cannot queue ${type} before the shop has synced.`);
  const definition = getMutationDefinition(type);
  const editedAt = getEditTime(context);
  const mutationContext = { replica, shop, userId, editedAt };
  const payload = definition.capture?.(input, mutationContext) ?? input;
  const mutation: Mutation = {
    id: device.createId(),
    type,
    // The same form as after a restart: JSON drops fields that are undefined.
    payload: JSON.parse(JSON.stringify(payload)),
    lane: definition.lane ?? 'records',
    userId,
    editedAt,
    createdIds: definition.getCreatedIds?.(payload) ?? [],
    description: definition.describe(payload, mutationContext),
    state: 'pending',
    errorCode: null,
  };
  // A mutation that cannot be applied must throw before it is stored, or every start would.
  const nextReplica = applyMutation(replica, mutation);
  const superseded = getSupersededMutations(store.getState().mutations, mutation);
  await storage.write([...superseded.map(createDeleteStatement), createInsertStatement(mutation)]);
  store.setState((state) => ({
    mutations: [...withoutMutations(state.mutations, superseded), mutation],
    replica: state.replica === replica ? nextReplica : applyMutation(state.replica, mutation),
  }));
}

/** Stores `updated` and returns the queue with them. */
async function saveMutations(context: SyncContext, updated: Mutation[]): Promise<Mutation[]> {
  await context.storage.write(updated.map(createUpdateStatement));
  const { mutations } = context.store.getState();
  return mutations.map((mutation) => updated.find(({ id }) => id === mutation.id) ?? mutation);
}

export async function acknowledgeMutation(context: SyncContext, mutation: Mutation): Promise<void> {
  const mutations = await saveMutations(context, [{ ...mutation, state: 'acknowledged' }]);
  context.store.setState({ mutations });
}

/** Moves `mutation` to "Not saved", together with the writes that depend on it. */
export async function rejectMutation(
  context: SyncContext,
  mutation: Mutation,
  errorCode: string,
): Promise<void> {
  const pending = context.store.getState().mutations.filter(({ state }) => state === 'pending');
  // Every phone gives an estimate's job the same id, so work on it applies to the job that won.
  const group =
    errorCode === 'estimate_already_accepted' ? [mutation] : getWithDependents(pending, mutation);
  const rejected = group.map((member): Mutation => ({
    ...member,
    state: 'rejected',
    errorCode: member === mutation ? errorCode : 'dependency_rejected',
  }));
  setStateAndReplay(context.store, { mutations: await saveMutations(context, rejected) });
}

/** Queues a rejected mutation again, with the writes that were rejected along with it. */
export async function retryMutation(context: SyncContext, mutation: Mutation): Promise<void> {
  const rejected = context.store.getState().mutations.filter(({ state }) => state === 'rejected');
  const retried = getWithDependents(rejected, mutation).map((member): Mutation => ({
    ...member,
    state: 'pending',
    errorCode: null,
  }));
  // They move to the end of the queue, behind any edit that removed the cause.
  await context.storage.write([
    ...retried.map(createDeleteStatement),
    ...retried.map(createInsertStatement),
  ]);
  const others = withoutMutations(context.store.getState().mutations, retried);
  setStateAndReplay(context.store, { mutations: [...others, ...retried] });
}

export async function dismissMutation(context: SyncContext, mutation: Mutation): Promise<void> {
  await context.storage.write([createDeleteStatement(mutation)]);
  const mutations = withoutMutations(context.store.getState().mutations, [mutation]);
  setStateAndReplay(context.store, { mutations });
}

export function withoutMutations(queue: Mutation[], removed: Mutation[]): Mutation[] {
  if (removed.length === 0) return queue;
  const removedIds = new Set(removed.map(({ id }) => id));
  return queue.filter(({ id }) => !removedIds.has(id));
}
