import { getEstimateStatus, type EstimateStatus } from '@domain/estimates';
import type { Estimate } from '@/backend/types';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';
import type { DocumentSearch } from '@/screens/shared/useDocumentSearch';
import type { Statement, Storage } from '@/storage/storage';
import { sortEstimates } from './estimateList.view';

/** Every estimate on the phone: the closed ones in SQLite, overridden by those in the replica. */
export interface EstimateHistory {
  storage: Storage;
  loadedEstimates: ReadonlyMap<string, Estimate>;
  today: string;
}

export interface EstimateFilter {
  search?: DocumentSearch | null;
  status?: EstimateStatus;
  clientId?: string;
}

/** A sent estimate is closed in SQLite only after it has expired. */
const STORED_STATUS = "iif(status = 'sent', 'expired', status)";

/** The expressions must match those of the index `closed_estimates`. */
function createStoredCondition(
  { loadedEstimates }: EstimateHistory,
  { search, status, clientId }: EstimateFilter,
): Statement {
  const conditions: Statement[] = [
    {
      sql: `collection = 'estimates' AND closed_at IS NOT NULL AND data ->> '$.archivedAt' IS NULL
            AND id NOT ${IN_JSON_ARRAY}`,
      params: [JSON.stringify([...loadedEstimates.keys()])],
    },
  ];
  if (status) conditions.push({ sql: `${STORED_STATUS} = ?`, params: [status] });
  if (clientId) conditions.push({ sql: 'client_id = ?', params: [clientId] });
  if (search) {
    conditions.push({
      sql: `(data ->> '$.vehicleId' ${IN_JSON_ARRAY} OR data ->> '$.number' = ?)`,
      params: [JSON.stringify(search.vehicleIds), search.number],
    });
  }
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    params: conditions.flatMap(({ params }) => params),
  };
}

function filterLoadedEstimates(
  { loadedEstimates, today }: EstimateHistory,
  { search, status, clientId }: EstimateFilter,
): Estimate[] {
  const vehicleIds = new Set(search?.vehicleIds);
  const matchesSearch = ({ vehicleId, number }: Estimate): boolean =>
    !search || vehicleIds.has(vehicleId) || (number !== null && number === search.number);
  return [...loadedEstimates.values()]
    .filter((estimate) => estimate.archivedAt === null)
    .filter((estimate) => !status || getEstimateStatus(estimate, today) === status)
    .filter((estimate) => !clientId || estimate.clientId === clientId)
    .filter(matchesSearch);
}

/** Returns the first `limit` estimates that match `filter`, by group and then newest first. */
export async function listEstimates(
  history: EstimateHistory,
  filter: EstimateFilter,
  limit: number,
): Promise<Estimate[]> {
  const { sql, params } = createStoredCondition(history, filter);
  // For the sake of the order, SQLite would read every estimate to find one client's.
  const indexClause = filter.clientId ? 'INDEXED BY records_by_client' : '';
  const rows = await history.storage.query<{ data: string }>(
    `SELECT data FROM records ${indexClause}
     WHERE ${sql} ORDER BY data ->> '$.createdAt' DESC LIMIT ?`,
    [...params, limit],
  );
  const storedEstimates = rows.map(({ data }): Estimate => JSON.parse(data));
  const estimates = [...filterLoadedEstimates(history, filter), ...storedEstimates];
  return sortEstimates(estimates, history.today).slice(0, limit);
}

/** Returns how many estimates match `search`, for each status and in all. */
export async function countEstimates(
  history: EstimateHistory,
  search: DocumentSearch | null,
): Promise<Record<EstimateStatus | 'all', number>> {
  const { sql, params } = createStoredCondition(history, { search });
  const storedRows = await history.storage.query<{ status: EstimateStatus; count: number }>(
    `SELECT ${STORED_STATUS} AS status, count(*) AS count FROM records WHERE ${sql} GROUP BY 1`,
    params,
  );
  const loadedRows = filterLoadedEstimates(history, { search }).map((estimate) => ({
    status: getEstimateStatus(estimate, history.today),
    count: 1,
  }));
  const counts = { all: 0, draft: 0, sent: 0, accepted: 0, declined: 0, expired: 0 };
  for (const { status, count } of [...storedRows, ...loadedRows]) {
    counts[status] += count;
    counts.all += count;
  }
  return counts;
}
