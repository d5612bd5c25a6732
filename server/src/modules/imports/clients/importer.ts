import { readTable } from '../../../csv/readTable.ts';
import type { Importer } from '../service.ts';
import { saveDrafts } from './apply.ts';
import { clientsFormat } from './columns.ts';
import { planRows } from './plan.ts';
import { readClientRows, type ClientFileRow } from './readRows.ts';

export const clientsImporter: Importer<ClientFileRow> = {
  kind: 'clients',

  async previewFile(scope, bytes) {
    const table = await readTable(bytes, clientsFormat);
    const plannedRows = await planRows(scope, await readClientRows(scope, table));
    return {
      rows: plannedRows.map((row) => row.previewRow),
      pendingRows: plannedRows.flatMap((row) => row.pendingRow ?? []),
      ignoredColumns: table.ignoredColumns,
    };
  },

  async applyRows(write, pendingRows) {
    const plannedRows = await planRows(write, pendingRows);
    await saveDrafts(write, [...new Set(plannedRows.flatMap((row) => row.client ?? []))]);
    return plannedRows.map(({ previewRow: { lineNumber, status, changes } }) => ({
      lineNumber,
      status,
      hasChanges: changes.length > 0,
    }));
  },
};
