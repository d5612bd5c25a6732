import { QUANTITY_DECIMALS } from '@domain/decimal';
import type { ImportField, ImportRowStatus } from '@domain/imports';
import { roundMoney } from '@domain/money';
import type { Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { getRowErrorMessage, type RowTextContext } from './importErrors.view';

export type ImportRow = Schemas['ImportRow'];
export type RowFilter = ImportRowStatus | 'all';

export interface ChangeView {
  label: string;
  /** Null for a value of a new record. */
  oldText: string | null;
  newText: string;
}

export interface RowView {
  title: string;
  subtitle: string;
  changes: ChangeView[];
  errors: string[];
  staleNotice: string | null;
}

const QUANTITY_FIELDS: ImportField[] = ['containerSize', 'qtyOnHand', 'reorderLevel'];

/** The card's title and subtitle already show these for a new record. */
const HEADING_FIELDS: ImportField[] = ['name', 'sku', 'unit', 'year', 'make', 'model'];

/** Quantities stay in the product's own unit, so that they can be compared with the file. */
function formatValue(
  field: ImportField,
  value: string,
  unit: string | null | undefined,
  { format, vehicleSizes }: RowTextContext,
): string {
  if (QUANTITY_FIELDS.includes(field)) return `${format.decimal(value, QUANTITY_DECIMALS)} ${unit}`;
  if (field === 'defaultDilutionN') return format.ratio(value);
  if (field === 'sizeId') return vehicleSizes.find((size) => size.id === value)?.name ?? value;
  if (field !== 'costPerContainer') return value;
  const isWholeMinorUnit = roundMoney(value, format.settings.currency).eq(value);
  return isWholeMinorUnit ? format.money(value) : format.unitCost(value);
}

function getChanges(row: ImportRow, shouldApplyFileQty: boolean): ImportRow['changes'] {
  const { status, changes, staleQuantity } = row;
  if (status === 'new') {
    return changes.filter(({ field, oldValue }) => oldValue || !HEADING_FIELDS.includes(field));
  }
  if (!staleQuantity || !shouldApplyFileQty) return changes;
  const { qtyOnHand: oldValue, fileQty: newValue } = staleQuantity;
  return [...changes, { field: 'qtyOnHand', oldValue, newValue }];
}

function getStaleNotice(
  { staleQuantity, unit }: ImportRow,
  context: RowTextContext,
): string | null {
  if (!staleQuantity) return null;
  return i18n.t('imports:preview.staleRow', {
    qtyOnHand: formatValue('qtyOnHand', staleQuantity.qtyOnHand, unit, context),
    fileQty: formatValue('qtyOnHand', staleQuantity.fileQty, unit, context),
  });
}

export function getRowView(
  row: ImportRow,
  context: RowTextContext & { shouldApplyFileQty: boolean },
): RowView {
  const oldUnit = row.changes.find((change) => change.field === 'unit')?.oldValue ?? row.unit;
  const blankText = i18n.t('imports:preview.blank');
  const changes = getChanges(row, context.shouldApplyFileQty).map(
    ({ field, oldValue, newValue }): ChangeView => {
      const oldText = oldValue === null ? null : formatValue(field, oldValue, oldUnit, context);
      return {
        label: i18n.t(`imports:fields.${field}`),
        oldText: row.status === 'update' ? (oldText ?? blankText) : oldText,
        newText: newValue === null ? blankText : formatValue(field, newValue, row.unit, context),
      };
    },
  );
  const staleNotice = context.shouldApplyFileQty ? null : getStaleNotice(row, context);
  const isUnchanged = row.status === 'update' && changes.length === 0;
  const subtitleParts = [
    i18n.t('imports:preview.line', { lineNumber: row.lineNumber }),
    row.sublabel,
    isUnchanged && i18n.t('imports:preview.noChanges'),
  ];
  return {
    title: row.label || i18n.t('imports:preview.untitled'),
    subtitle: joinDetails(subtitleParts),
    changes,
    errors: row.errors.map((error) => getRowErrorMessage(error, context)),
    staleNotice,
  };
}

function getAttentionRank({ status, changes, staleQuantity }: ImportRow): number {
  if (status === 'error') return 0;
  if (status === 'new') return 2;
  return changes.length > 0 || staleQuantity ? 1 : 3;
}

/** Orders errors first, then changed, new and unchanged rows, each in the file's order. */
export function selectRows(rows: ImportRow[], filter: RowFilter): ImportRow[] {
  return rows
    .filter((row) => filter === 'all' || row.status === filter)
    .sort(
      (first, second) =>
        getAttentionRank(first) - getAttentionRank(second) || first.lineNumber - second.lineNumber,
    );
}

/** Returns the preview's errors, and the rows that the shop's later changes turned into errors. */
export function selectSkippedRows(rows: ImportRow[], outdatedLineNumbers: number[]): ImportRow[] {
  const outdatedLines = new Set(outdatedLineNumbers);
  const errors: ImportRow['errors'] = [{ code: 'record_changed', message: '' }];
  return rows.flatMap((row): ImportRow | [] => {
    if (row.status === 'error') return row;
    const { lineNumber, label, sublabel } = row;
    return outdatedLines.has(lineNumber)
      ? { lineNumber, label, sublabel, status: 'error', changes: [], errors }
      : [];
  });
}
