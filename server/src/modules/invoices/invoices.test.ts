import { describe, expect, it } from 'vitest';
import {
  createCompletedJob,
  createInvoicedJob,
  createTaxedShop,
  runJob,
} from '../../../test/billingFactories.ts';
import { createShop, createStartedJob, get, post } from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

const lines = [{ description: 'Wash', qty: 1, unitPrice: '40' }];

describe('issuing an invoice', () => {
  it("copies the job's lines, discount, tax rate and payments", async () => {
    const { api, jobFields } = await createTaxedShop();
    const job = await runJob(api, { ...jobFields, lines, discount: '5' });
    await post(api, `/jobs/${job.id}/payments`, { amount: '10', method: 'card' });

    const invoice = await post(api, `/jobs/${job.id}/invoices`);

    expect(invoice).toMatchObject({
      number: 1,
      currency: 'USD',
      lines: [{ description: 'Wash', qty: 1, unitPrice: '40' }],
      discount: '5',
      taxRate: '8.25',
      amountPaid: '10',
    });
  });

  it("dates it in the shop's time zone", async () => {
    const { api, job } = await createCompletedJob();
    clock.set('2030-06-05T03:00:00Z');

    const invoice = await post(api, `/jobs/${job.id}/invoices`, { paymentTermDays: 30 });

    expect(invoice).toMatchObject({
      serviceDate: '2030-06-03',
      issueDate: '2030-06-04',
      dueDate: '2030-07-04',
    });
  });

  it('gives 20 invoices issued at once the numbers 1 to 20', async () => {
    const { api, jobFields } = await createTaxedShop();
    const jobs = [];
    while (jobs.length < 20) jobs.push(await runJob(api, { ...jobFields, lines }));

    const invoices = await Promise.all(jobs.map((job) => post(api, `/jobs/${job.id}/invoices`)));

    expect(invoices.map((invoice) => invoice.number).sort((a, b) => a - b)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });

  it('numbers each shop from 1', async () => {
    await createInvoicedJob();

    const { invoice } = await createInvoicedJob();

    expect(invoice.number).toBe(1);
  });

  it('issues one invoice for simultaneous requests on one job', async () => {
    const { api, job } = await createCompletedJob();

    const responses = await Promise.all(
      [1, 2, 3].map(() => api.post(`/jobs/${job.id}/invoices`).send({})),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('leaves no gap after a request that fails', async () => {
    const { api, job, invoice } = await createInvoicedJob();
    await post(api, `/invoices/${invoice.id}/void`);
    await api.post(`/jobs/${job.id}/invoices`).send({ id: invoice.id }).expect(409);

    const nextInvoice = await post(api, `/jobs/${job.id}/invoices`);

    expect(nextInvoice.number).toBe(2);
  });

  it('refuses a job that is not completed', async () => {
    const { api, job } = await createStartedJob();

    const response = await api.post(`/jobs/${job.id}/invoices`).send({});

    expect(response.body.code).toBe('job_not_completed');
  });
});

describe('an issued invoice', () => {
  it('is unchanged by new prices, costs, rates, names and payments', async () => {
    const { api, shop, service, product, client, job, invoice } = await createInvoicedJob();

    await api.patch(`/services/${service.id}`).send({ name: 'Other', price: '999' }).expect(200);
    await api.patch(`/products/${product.id}`).send({ costPerContainer: '1' }).expect(200);
    await api.patch(`/shops/${shop.id}`).send({ name: 'Other', taxRate: '20' }).expect(200);
    await api.patch(`/clients/${client.id}`).send({ name: 'Other' }).expect(200);
    await post(api, `/jobs/${job.id}/payments`, { amount: '150', method: 'cash' });

    expect(await get(api, `/invoices/${invoice.id}`)).toEqual(invoice);
  });

  it('stays on the job as void beside its replacement', async () => {
    const { api, job, invoice } = await createInvoicedJob();

    await post(api, `/invoices/${invoice.id}/void`);
    await post(api, `/jobs/${job.id}/invoices`);

    expect((await get(api, `/jobs/${job.id}`)).invoices).toMatchObject([
      { number: 1, voidedAt: '2030-06-03T15:00:00.000Z' },
      { number: 2, voidedAt: null },
    ]);
  });

  it('is a 404 for another shop', async () => {
    const { invoice } = await createInvoicedJob();
    const otherShop = await createShop();

    const response = await otherShop.api.get(`/invoices/${invoice.id}/pdf`);

    expect(response.status).toBe(404);
  });
});

describe("correcting a completed job's charges", () => {
  function createCharges(lineId: string) {
    return { linePrices: [{ lineId, unitPrice: '140' }], discount: '10', taxRate: '5' };
  }

  it('is refused while the job has an active invoice', async () => {
    const { api, job } = await createInvoicedJob();

    const response = await api.put(`/jobs/${job.id}/charges`).send(createCharges(job.lines[0].id));

    expect(response.body.code).toBe('job_invoiced');
  });

  it('changes the next invoice and leaves the void one as issued', async () => {
    const { api, job, invoice } = await createInvoicedJob();
    await post(api, `/invoices/${invoice.id}/void`);

    await api.put(`/jobs/${job.id}/charges`).send(createCharges(job.lines[0].id)).expect(200);
    await post(api, `/jobs/${job.id}/invoices`);

    expect((await get(api, `/jobs/${job.id}`)).invoices).toMatchObject([
      { lines: [{ unitPrice: '150' }], discount: '0', taxRate: '0' },
      { lines: [{ unitPrice: '140' }], discount: '10', taxRate: '5' },
    ]);
  });

  it('refuses a line that the job does not have', async () => {
    const { api, job } = await createCompletedJob();

    const response = await api.put(`/jobs/${job.id}/charges`).send(createCharges(job.id));

    expect(response.status).toBe(404);
  });
});
