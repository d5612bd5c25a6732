import { addMinutes } from 'date-fns/addMinutes';
import { getLocalDate } from '../../../server/src/domain/dates.ts';
import type { Schemas } from '../../api/apiClient.ts';
import { getShopTime, type DemoShop } from '../demoShop.ts';
import { runSql } from '../runSql.ts';

type Job = Schemas['Job'];

const invoiceTerms: Schemas['NewInvoice'] = {
  paymentTermDays: 14,
  notes: 'Pay by card at the shop, or by transfer with the invoice number. Thank you!',
};

const invoicedDayCount = 30;

const backdateInvoiceSql = `
  update invoices set issued_at = $2, issue_date = $3, due_date = $3::date + (due_date - issue_date)
  where id = $1`;

/** Invoices the recent jobs as they were completed. The newest has no invoice yet. */
export default async function loadInvoices(demo: DemoShop): Promise<void> {
  const { api, shop } = demo.owner;
  const jobs = (await api.list<Job>('/jobs'))
    .filter((job) => job.status === 'completed')
    .filter((job) => new Date(job.scheduledAt) >= getShopTime(demo, -invoicedDayCount, 0))
    .sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));

  async function issueInvoice(job: Job, issuedAt: Date): Promise<string> {
    const { id } = await api
      .withEditedAt(issuedAt)
      .post<Schemas['Invoice']>(`/jobs/${job.id}/invoices`, invoiceTerms);
    await runSql(demo, backdateInvoiceSql, [id, issuedAt, getLocalDate(issuedAt, shop.timeZone)]);
    return id;
  }

  for (const job of jobs.slice(0, -1)) {
    const issuedAt = addMinutes(job.completedAt ?? job.scheduledAt, 5);
    const invoiceId = await issueInvoice(job, issuedAt);
    if (job.vehicle.model === 'Tahoe') {
      await api.withEditedAt(addMinutes(issuedAt, 10)).post(`/invoices/${invoiceId}/void`);
      await issueInvoice(job, addMinutes(issuedAt, 15));
    }
  }
}
