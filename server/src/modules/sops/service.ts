import { eq } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { insertRecord, updateRecord, updateRecords, withIds } from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import { recordActivity } from '../activity/service.ts';
import { services } from '../services/tables.ts';
import type { NewSop, SopPatch } from './schemas.ts';
import { sops, type SopRow } from './tables.ts';

export function createSop(context: ShopContext, input: NewSop): Promise<SopRow> {
  return createRow(context, sops, async (write) => {
    const id = await insertRecord(write, sops, { ...input, steps: withIds(write, input.steps) });
    await recordActivity(write, { type: 'sop.created', recordId: id, label: input.title });
    return id;
  });
}

export function updateSop(context: ShopContext, id: string, patch: SopPatch): Promise<SopRow> {
  return editRow(context, sops, id, async (write, sop) => {
    const fields = { ...patch, steps: patch.steps && withIds(write, patch.steps) };
    const changes = selectLatestEdits(sop.fieldEditedAt, fields, write.editedAt);
    await updateRecord(write, sops, id, changes);
    const label = changes.title ?? sop.title;
    await recordActivity(write, { type: 'sop.updated', recordId: id, label });
  });
}

/** Archives the SOP and unlinks it from services. Existing jobs keep their copy of its steps. */
export async function archiveSop(context: ShopContext, id: string): Promise<void> {
  await editRow(context, sops, id, async (write, sop) => {
    if (sop.archivedAt) return;
    await updateRecord(write, sops, id, { archivedAt: write.editedAt });
    await updateRecords(write, services, eq(services.sopId, id), { sopId: null });
    await recordActivity(write, { type: 'sop.deleted', recordId: id, label: sop.title });
  });
}
