import { eq } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, insertRecord, updateRecord, updateRecords, withIds } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { recordActivity } from '../activity/service.ts';
import { services } from '../services/tables.ts';
import type { NewSop, SopPatch } from './schemas.ts';
import { sops, type SopRow } from './tables.ts';

export async function createSop(context: ShopContext, input: NewSop): Promise<SopRow> {
  const sopId = await writeShop(context, async (write) => {
    const id = await insertRecord(write, sops, { ...input, steps: withIds(write, input.steps) });
    await recordActivity(write, { type: 'sop.created', recordId: id, label: input.title });
    return id;
  });
  return getRow(context, sops, sopId);
}

export async function updateSop(
  context: ShopContext,
  id: string,
  patch: SopPatch,
): Promise<SopRow> {
  await writeShop(context, async (write) => {
    const sop = await getRow(write, sops, id);
    const fields = { ...patch, steps: patch.steps && withIds(write, patch.steps) };
    const changes = selectLatestEdits(sop.fieldEditedAt, fields, write.editedAt);
    await updateRecord(write, sops, id, changes);
    const label = changes.title ?? sop.title;
    await recordActivity(write, { type: 'sop.updated', recordId: id, label });
    return id;
  });
  return getRow(context, sops, id);
}

/** Archives the SOP and unlinks it from services. Existing jobs keep their copy of its steps. */
export async function archiveSop(context: ShopContext, id: string): Promise<void> {
  await writeShop(context, async (write) => {
    const sop = await getRow(write, sops, id);
    if (sop.archivedAt) return id;
    await updateRecord(write, sops, id, { archivedAt: write.editedAt });
    await updateRecords(write, services, eq(services.sopId, id), { sopId: null });
    await recordActivity(write, { type: 'sop.deleted', recordId: id, label: sop.title });
    return id;
  });
}
