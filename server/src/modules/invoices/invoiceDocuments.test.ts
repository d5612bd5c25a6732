import { describe, expect, it } from 'vitest';
import { createCompletedJob, createInvoicedJob } from '../../../test/billingFactories.ts';
import { get, post } from '../../../test/factories.ts';
import { readPdfText } from '../../../test/readPdf.ts';
import { inbox, type Api } from '../../../test/testServer.ts';

async function downloadPdfText(api: Api, invoiceId: string) {
  return readPdfText((await api.get(`/invoices/${invoiceId}/pdf`).expect(200)).body);
}

describe("an invoice's PDF", () => {
  it('deducts the payments made before issue', async () => {
    const { api, job } = await createCompletedJob();
    await post(api, `/jobs/${job.id}/payments`, { amount: '50', method: 'card' });
    const invoice = await post(api, `/jobs/${job.id}/invoices`);

    expect(await downloadPdfText(api, invoice.id)).toContain(
      'Total $150.00\nPayments received −$50.00\nAmount due $100.00',
    );
  });

  it('is unchanged by later edits and payments', async () => {
    const { api, shop, client, job, invoice } = await createInvoicedJob();
    const textAtIssue = await downloadPdfText(api, invoice.id);

    await api.patch(`/shops/${shop.id}`).send({ name: 'Other', taxRate: '20' }).expect(200);
    await api.patch(`/clients/${client.id}`).send({ name: 'Other' }).expect(200);
    await post(api, `/jobs/${job.id}/payments`, { amount: '150', method: 'cash' });

    expect(await downloadPdfText(api, invoice.id)).toBe(textAtIssue);
  });

  it('is marked once the invoice is void', async () => {
    const { api, invoice } = await createInvoicedJob();

    await post(api, `/invoices/${invoice.id}/void`);

    expect(await downloadPdfText(api, invoice.id)).toMatch(/void/i);
  });
});

describe('emailing an invoice', () => {
  it('sends the PDF to the client', async () => {
    const { api, client, invoice } = await createInvoicedJob();

    await post(api, `/invoices/${invoice.id}/send`);

    expect(inbox.getEmails(client.email)).toMatchObject([
      { subject: 'Invoice #1 from Shine Works', attachments: [{ filename: 'Invoice-1.pdf' }] },
    ]);
  });

  it('sends to the given address instead', async () => {
    const { api, invoice } = await createInvoicedJob();

    await post(api, `/invoices/${invoice.id}/send`, { email: 'payables@fleet.example' });

    expect(inbox.getEmails('payables@fleet.example')).toHaveLength(1);
  });

  it('states the balance after the payments made since issue', async () => {
    const { api, client, job, invoice } = await createInvoicedJob();
    await post(api, `/jobs/${job.id}/payments`, { amount: '100', method: 'cash' });

    await post(api, `/invoices/${invoice.id}/send`);

    expect(inbox.getEmails(client.email)[0]?.text).toContain('Balance due: $50.00');
  });

  it('records no send time when the mail server refuses', async () => {
    const { api, invoice } = await createInvoicedJob();
    inbox.setRefusing(true);

    await api.post(`/invoices/${invoice.id}/send`).send({}).expect(502);

    expect((await get(api, `/invoices/${invoice.id}`)).sentAt).toBeNull();
  });

  it('refuses a void invoice', async () => {
    const { api, invoice } = await createInvoicedJob();
    await post(api, `/invoices/${invoice.id}/void`);

    const response = await api.post(`/invoices/${invoice.id}/send`).send({});

    expect(response.body.code).toBe('invoice_void');
  });
});
