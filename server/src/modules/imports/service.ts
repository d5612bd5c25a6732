import { and, eq } from 'drizzle-orm';
import type { ShopContext, ShopScope, Write } from '../../context.ts';
import { createNotFoundProblem, getRow, insertRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import type { ImportKind, ImportRowStatus } from '../../domain/imports.ts';
import { recordActivity } from '../activity/service.ts';
import type { ConfirmOptions, ImportPreview, ImportSummary, PreviewRow } from './schemas.ts';
import { importPreviews } from './tables.ts';

export interface FilePreview<PendingRow> {
  rows: PreviewRow[];
  /** What confirming needs to know about each valid row. It must survive JSON. */
  pendingRows: PendingRow[];
  ignoredColumns: string[];
}

export interface RowOutcome {
  lineNumber: number;
  status: ImportRowStatus;
  hasChanges: boolean;
}

/** The part of a CSV import that depends on the kind of record. */
export interface Importer<PendingRow> {
  kind: ImportKind;
  previewFile(scope: ShopScope, bytes: Buffer): Promise<FilePreview<PendingRow>>;
  /** Checks `pendingRows` against the shop as it now is, and applies the valid ones. */
  applyRows(
    write: Write,
    pendingRows: PendingRow[],
    options: ConfirmOptions & { previewedAt: string },
  ): Promise<RowOutcome[]>;
}

function countRows(rows: { status: ImportRowStatus }[], status: ImportRowStatus): number {
  return rows.filter((row) => row.status === status).length;
}

export async function previewImport<PendingRow>(
  context: ShopContext,
  importer: Importer<PendingRow>,
  bytes: Buffer,
): Promise<ImportPreview> {
  const createdAt = context.getNow().toISOString();
  const { rows, pendingRows, ignoredColumns } = await importer.previewFile(context, bytes);
  const id = context.createId();
  const errorCount = countRows(rows, 'error');
  await insertRow(context, importPreviews, {
    id,
    kind: importer.kind,
    pendingRows: JSON.stringify(pendingRows),
    errorCount,
    createdAt,
  });
  const newCount = countRows(rows, 'new');
  return { id, newCount, updateCount: countRows(rows, 'update'), errorCount, ignoredColumns, rows };
}

function createSummary(
  preview: { id: string; errorCount: number },
  rows: RowOutcome[],
): ImportSummary {
  const outdatedRows = rows.filter((row) => row.status === 'error');
  const unchangedRows = rows.filter((row) => row.status === 'update' && !row.hasChanges);
  return {
    id: preview.id,
    newCount: countRows(rows, 'new'),
    updateCount: countRows(rows, 'update'),
    unchangedCount: unchangedRows.length,
    errorCount: preview.errorCount + outdatedRows.length,
    outdatedLineNumbers: outdatedRows.map((row) => row.lineNumber),
  };
}

/** Applies a preview once. A repeated call changes nothing and returns the first summary. */
export async function confirmImport<PendingRow>(
  context: ShopContext,
  importer: Importer<PendingRow>,
  id: string,
  options: ConfirmOptions,
): Promise<ImportSummary> {
  await writeShop(context, async (write) => {
    const preview = await getRow(write, importPreviews, id);
    if (preview.kind !== importer.kind) throw createNotFoundProblem(importPreviews, id);
    if (preview.summary) return id;

    const rows = await importer.applyRows(write, JSON.parse(preview.pendingRows), {
      ...options,
      previewedAt: preview.createdAt,
    });
    await write.db
      .update(importPreviews)
      .set({ summary: createSummary(preview, rows), pendingRows: '[]' })
      .where(and(eq(importPreviews.shopId, write.shop.id), eq(importPreviews.id, id)));
    if (rows.some((row) => row.hasChanges)) {
      const { id: recordId, name: label } = write.shop;
      await recordActivity(write, { type: `shop.${importer.kind}_imported`, recordId, label });
    }
    return id;
  });
  const { summary } = await getRow(context, importPreviews, id);
  if (!summary) throw createNotFoundProblem(importPreviews, id);
  return summary;
}
