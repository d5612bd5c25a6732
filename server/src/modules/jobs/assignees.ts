import type { Write } from '../../context.ts';
import { selectRowsById } from '../../db/records.ts';
import { Problem } from '../../http/problem.ts';
import { memberships } from '../team/tables.ts';

/**
 * Returns the assignee to store, and throws a problem unless `assigneeId` is an active member.
 * A member who was removed after an offline edit gives null, as the removal would have.
 */
export async function resolveAssigneeId(
  write: Write,
  assigneeId: string | null,
): Promise<string | null> {
  if (assigneeId === null) return null;
  const [member] = await selectRowsById(write, memberships, [assigneeId]);
  if (member?.archivedAt && member.archivedAt > write.editedAt) return null;
  if (member?.status === 'active' && !member.archivedAt) return assigneeId;
  const detail = `assigneeId ${assigneeId} is not an active member of the shop.`;
  throw new Problem(422, 'assignee_not_active', detail);
}
