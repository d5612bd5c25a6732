import type { Statement, Storage } from '@/storage/storage';
import type { Mutation } from './mutation';

export async function selectMutations(storage: Storage): Promise<Mutation[]> {
  const rows = await storage.query<{ data: string }>(
    'SELECT data FROM mutations ORDER BY sequence',
  );
  return rows.map(({ data }) => JSON.parse(data));
}

export function createInsertStatement(mutation: Mutation): Statement {
  const sql = 'INSERT INTO mutations (id, data) VALUES (?, ?)';
  return { sql, params: [mutation.id, JSON.stringify(mutation)] };
}

export function createUpdateStatement(mutation: Mutation): Statement {
  const sql = 'UPDATE mutations SET data = ? WHERE id = ?';
  return { sql, params: [JSON.stringify(mutation), mutation.id] };
}

export function createDeleteStatement(mutation: Mutation): Statement {
  return { sql: 'DELETE FROM mutations WHERE id = ?', params: [mutation.id] };
}
