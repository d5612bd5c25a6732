import { Semaphore } from 'async-mutex';
import express from 'express';
import type { ShopScope } from '../../context.ts';
import { csvFileFormat } from '../../csv/writeCsv.ts';
import { LIMITS } from '../../domain/limits.ts';
import type { Permission } from '../../domain/permissions.ts';
import { createBodyFormat } from '../../http/bodyFormats.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { exportClients, writeClientsTemplate } from './clients/export.ts';
import { clientsImporter } from './clients/importer.ts';
import { exportInventory, writeInventoryTemplate } from './inventory/export.ts';
import { inventoryImporter } from './inventory/importer.ts';
import { previewFormat } from './previewFormat.ts';
import { confirmOptionsSchema, csvBodySchema, importSummarySchema } from './schemas.ts';
import { confirmImport, previewImport, type Importer } from './service.ts';

// Phones and HTTP clients label a CSV file with many content types, so the label is ignored.
const csvBodyFormat = createBodyFormat(
  'text/csv',
  express.raw({ type: () => true, limit: LIMITS.csvBytes }),
  'csv_too_large',
);

// A large file takes tens of megabytes while it is worked on, so further ones wait their turn.
const csvSemaphore = new Semaphore(2);

function defineCsvRoutes<PendingRow>(definition: {
  permission: Permission;
  importer: Importer<PendingRow>;
  exportFile: (scope: ShopScope) => Promise<string>;
  writeTemplate: () => Promise<string>;
}): Route[] {
  const { permission, importer, exportFile, writeTemplate } = definition;
  const { kind } = importer;
  return [
    defineRoute({
      method: 'post',
      path: `/${kind}/import`,
      summary: `Preview the import of a CSV file of ${kind}`,
      permission,
      body: csvBodySchema,
      bodyFormat: csvBodyFormat,
      response: previewFormat,
      handler: ({ context, body }) =>
        csvSemaphore.runExclusive(() => previewImport(context, importer, body)),
    }),
    defineRoute({
      method: 'post',
      path: `/${kind}/import/:id/confirm`,
      summary: 'Apply the valid rows of a preview, once',
      permission,
      params: idParamsSchema,
      body: confirmOptionsSchema,
      response: importSummarySchema,
      handler: ({ context, params, body }) =>
        csvSemaphore.runExclusive(() => confirmImport(context, importer, params.id, body)),
    }),
    defineRoute({
      method: 'get',
      path: `/${kind}/export`,
      summary: `Download the ${kind} as CSV`,
      permission,
      response: csvFileFormat,
      handler: async ({ context }) => ({
        content: await csvSemaphore.runExclusive(() => exportFile(context)),
        fileName: `${kind}.csv`,
      }),
    }),
    defineRoute({
      method: 'get',
      path: `/${kind}/template`,
      summary: `Download the CSV template for ${kind}`,
      permission,
      response: csvFileFormat,
      handler: async () => ({ content: await writeTemplate(), fileName: `${kind}-template.csv` }),
    }),
  ];
}

export const importRoutes: Route[] = [
  ...defineCsvRoutes({
    permission: 'product:manage',
    importer: inventoryImporter,
    exportFile: exportInventory,
    writeTemplate: writeInventoryTemplate,
  }),
  ...defineCsvRoutes({
    permission: 'client:manage',
    importer: clientsImporter,
    exportFile: exportClients,
    writeTemplate: writeClientsTemplate,
  }),
];
