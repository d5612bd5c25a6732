import { csvFileFormat } from '../../csv/writeCsv.ts';
import { defineRoute } from '../../http/route.ts';
import { writeInvoicesCsv, writeJobsCsv, writePaymentsCsv } from './ledgerCsv.ts';
import { exportParamsSchema, periodQuerySchema, reportSchema } from './schemas.ts';
import { getReport } from './service.ts';
import { writeSummaryCsv } from './summaryCsv.ts';

const CSV_WRITERS = {
  summary: writeSummaryCsv,
  jobs: writeJobsCsv,
  invoices: writeInvoicesCsv,
  payments: writePaymentsCsv,
};

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports',
    summary: 'Get revenue, costs, profit and tax for the jobs completed in a period',
    permission: 'billing:manage',
    query: periodQuerySchema,
    response: reportSchema,
    handler: ({ context, query }) => getReport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/export/:table',
    summary: "Export a period's summary, jobs, invoices or payments as CSV",
    permission: 'billing:manage',
    params: exportParamsSchema,
    query: periodQuerySchema,
    response: csvFileFormat,
    handler: async ({ context, params, query }) => ({
      content: await CSV_WRITERS[params.table](context, query),
      fileName: `${params.table}-${query.from}-to-${query.to}.csv`,
    }),
  }),
];
