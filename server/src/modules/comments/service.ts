import type { ShopContext } from '../../context.ts';
import { insertRow, updateRecord } from '../../db/records.ts';
import { createRow } from '../../db/writeShop.ts';
import { recordClientActivity } from '../clients/service.ts';
import { getDocumentableJob } from '../jobs/access.ts';
import { jobs } from '../jobs/tables.ts';
import type { Comment, NewComment } from './schemas.ts';
import { comments } from './tables.ts';

export function createComment(
  context: ShopContext,
  jobId: string,
  { id = context.createId(), text }: NewComment,
): Promise<Comment> {
  return createRow(context, comments, async (write) => {
    const { userId, editedAt } = write;
    const job = await getDocumentableJob(write, jobId);
    await insertRow(write, comments, { id, jobId, userId, text, at: editedAt });
    await updateRecord(write, jobs, jobId);
    await recordClientActivity(write, 'job.commented', job);
    return id;
  });
}
