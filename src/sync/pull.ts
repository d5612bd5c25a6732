import { createRequest } from '@/backend/request';
import type { Estimate, Job, SyncPage } from '@/backend/types';
import { getMentionedIds, type Mutation } from './mutation';
import { withoutMutations } from './mutationQueue';
import { createDeleteStatement } from './mutationStorage';
import { createPageStatements, getClosedAt } from './recordStorage';
import { EMPTY_REPLICA, mergeChanges, removeRecords, type Replica } from './replica';
import type { SyncContext } from './syncContext';
import { LAST_SYNCED_AT, PULL_STATE, setStateAndReplay, type PullState } from './syncStore';

const PAGE_TIMEOUT_MS = 60_000;

function countChanges(page: SyncPage): number {
  return Object.values(page.changes).reduce((count, records) => count + records.length, 0);
}

function advancePullState({ download }: PullState, page: SyncPage): PullState {
  const started = page.isReset ? { receivedCount: 0, totalCount: page.totalCount ?? 0 } : download;
  return {
    cursor: page.cursor,
    role: page.role,
    download:
      started && page.hasMore
        ? { ...started, receivedCount: started.receivedCount + countChanges(page) }
        : null,
  };
}

/** A closed record stays out of memory unless it is there already or a mutation needs it. */
function mergePage(replica: Replica, page: SyncPage, neededIds: Set<string>): Replica {
  const isKept = (record: Job | Estimate): boolean =>
    getClosedAt(record) === null ||
    neededIds.has(record.id) ||
    replica.jobs.has(record.id) ||
    replica.estimates.has(record.id);
  return mergeChanges(removeRecords(page.isReset ? EMPTY_REPLICA : replica, page.tombstones), {
    ...page.changes,
    jobs: page.changes.jobs?.filter(isKept),
    estimates: page.changes.estimates?.filter(isKept),
  });
}

/** An edit of a record that stays open, such as a tick, changes no query of closed records. */
function changesHistory({ isReset, changes, tombstones }: SyncPage, confirmed: Replica): boolean {
  const staysOpen = (record: Job | Estimate): boolean => {
    const previous = confirmed.jobs.get(record.id) ?? confirmed.estimates.get(record.id);
    return previous !== undefined && getClosedAt(previous) === null && getClosedAt(record) === null;
  };
  const { jobs = [], estimates = [] } = changes;
  return isReset || tombstones.length > 0 || ![...jobs, ...estimates].every(staysOpen);
}

/** Stores `pages` and drops the `acknowledged` mutations that they contain, in one transaction. */
async function storePages(
  { values, store }: SyncContext,
  pages: SyncPage[],
  acknowledged: Mutation[],
): Promise<void> {
  const pullState = pages.reduce(advancePullState, values.getValue(PULL_STATE));
  await values.setValue(PULL_STATE, pullState, [
    ...pages.flatMap(createPageStatements),
    ...acknowledged.map(createDeleteStatement),
  ]);

  const { confirmed, mutations, historyVersion } = store.getState();
  const neededIds = new Set(mutations.flatMap(getMentionedIds));
  const hasHistoryChanges = pages.some((page) => changesHistory(page, confirmed));
  setStateAndReplay(store, {
    confirmed: pages.reduce((replica, page) => mergePage(replica, page, neededIds), confirmed),
    mutations: withoutMutations(mutations, acknowledged),
    role: pullState.role,
    download: pullState.download,
    historyVersion: historyVersion + (hasHistoryChanges ? 1 : 0),
  });
}

/** Pulls every change since the stored cursor. An interrupted pull resumes at its last page. */
export async function pullChanges(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { api, values, store, clock } = context;
  const acknowledged = store.getState().mutations.filter(({ state }) => state === 'acknowledged');
  let cursor = values.getValue(PULL_STATE).cursor ?? undefined;
  let unstoredPages: SyncPage[] = [];
  let hasMore = true;
  while (hasMore) {
    const request = createRequest('get', '/sync', {
      query: { cursor },
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    const page = await api.send(request, signal);
    if (page.cursor !== cursor || page.isReset) unstoredPages.push(page);
    ({ cursor, hasMore } = page);

    // Any page can hold an acknowledged mutation's effect, which would count twice until the last.
    const isReadyToStore = acknowledged.length > 0 ? !hasMore : unstoredPages.length > 0;
    if (isReadyToStore) {
      await storePages(context, unstoredPages, acknowledged);
      unstoredPages = [];
    }
  }
  await values.setValue(LAST_SYNCED_AT, clock.getNow().toISOString());
}
