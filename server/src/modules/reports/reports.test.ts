import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTaxedShop, runJob } from '../../../test/billingFactories.ts';
import { createMember, createProduct, get, post } from '../../../test/factories.ts';
import { clock, type Api } from '../../../test/testServer.ts';

const JUNE = 'from=2030-06-01&to=2030-06-30';

/*
 * A shop in Chicago (UTC-5 in June) with 8.25% tax and labor at 30.00 an hour.
 * A wash is 60.00 for 30 min and 2 oz of soap at 0.50. A coating is 500.00 for 240 min and
 * 10 ml of ceramic at 2.00.
 *
 *   Completed (local)  Work                     Min  Revenue    Tax  Product   Labor  Profit
 *   Jun 1 00:00        wash                      40    60.00   4.95     1.00   20.00   39.00
 *   Jun 10             2 washes, 5 oz used       75   120.00   9.90     2.50   37.50   80.00
 *   Jun 10             wash + coating, 56 off   300   504.00  41.58    21.00  150.00  333.00
 *   Jun 20             custom line               25    33.33   2.75     0.00   12.50   20.83
 *   Jun 30 23:59       coating, left running   (240)  500.00  41.25    20.00  120.00  360.00
 *                                                    1217.33 100.43    44.50  340.00  832.83
 *
 * The third job divides into a wash (54.00, 1.00, 16.67) and a coating (450.00, 20.00, 133.33).
 * A wash on May 31 at 23:59, one on July 1 at 00:00 and a cancelled one do not count.
 */
async function createFixtureMonth() {
  const fixture = await createTaxedShop();
  const { api, jobFields } = fixture;
  const soap = await createProduct(api, { name: 'Soap' });
  const ceramic = await createProduct(api, {
    name: 'Ceramic',
    unit: 'ml',
    containerSize: '50',
    costPerContainer: '100',
    qtyOnHand: '50',
  });
  const washService = await post(api, '/services', {
    name: 'Wash',
    price: '60',
    durationMin: 30,
    recipeLines: [{ productId: soap.id, rtuAmount: '22', dilutionN: '10' }],
  });
  const coatingService = await post(api, '/services', {
    name: 'Coating',
    price: '500',
    durationMin: 240,
    recipeLines: [{ productId: ceramic.id, rtuAmount: '10' }],
  });
  const wash = { serviceItemId: washService.id, qty: 1 };
  const coating = { serviceItemId: coatingService.id, qty: 1 };
  const customLine = { description: '=Scuff repair', qty: 1, unitPrice: '33.33' };
  const run = (completedAt: string, workedMin: number, fields: object) =>
    runJob(api, { ...jobFields, ...fields }, { completedAt, workedMin });

  await run('2030-06-01T04:59:00Z', 30, { lines: [wash] });
  const paidJob = await run('2030-06-01T05:00:00Z', 40, { lines: [wash] });
  const voidInvoice = await post(api, `/jobs/${paidJob.id}/invoices`);
  await post(api, `/invoices/${voidInvoice.id}/void`);
  await post(api, `/jobs/${paidJob.id}/invoices`);
  const wrongPayment = await post(api, `/jobs/${paidJob.id}/payments`, {
    amount: '6',
    method: 'cash',
  });
  await post(api, `/payments/${wrongPayment.id}/void`);
  const doubleWash = await run('2030-06-10T15:00:00Z', 75, { lines: [{ ...wash, qty: 2 }] });
  await api.put(`/jobs/${doubleWash.id}/usage/${soap.id}`).send({ concentrateUsed: '5' });
  await post(api, `/jobs/${paidJob.id}/payments`, { amount: '60', method: 'card' });
  await run('2030-06-10T22:00:00Z', 300, { lines: [wash, coating], discount: '56' });
  await run('2030-06-20T15:00:00Z', 25, { lines: [customLine] });

  const scheduledAt = '2030-06-25T15:00:00Z';
  const estimates = [];
  for (const validUntil of ['2030-07-20', '2030-07-20', '2030-06-25', '2030-07-20']) {
    const { id } = await post(api, '/estimates', { ...jobFields, lines: [wash], validUntil });
    estimates.push(await post(api, `/estimates/${id}/mark-sent`));
  }
  const { jobId } = await post(api, `/estimates/${estimates[0].id}/accept`, { scheduledAt });
  await post(api, `/jobs/${jobId}/cancel`);
  await post(api, `/estimates/${estimates[1].id}/decline`);

  await run('2030-07-01T04:59:00Z', 3000, { lines: [coating] });
  await run('2030-07-01T05:00:00Z', 30, { lines: [wash] });
  return { ...fixture, soap, washService };
}

async function getJuneReport(api: Api) {
  clock.set('2030-07-02T15:00:00Z');
  return get(api, `/reports?${JUNE}`);
}

let fixture: Awaited<ReturnType<typeof createFixtureMonth>>;

beforeAll(async () => {
  fixture = await createFixtureMonth();
});

describe("a month's report", () => {
  it("totals the jobs completed between the shop's midnights", async () => {
    expect((await getJuneReport(fixture.api)).totals).toEqual({
      jobCount: 5,
      revenue: '1217.33',
      tax: '100.43',
      productCost: '44.50',
      laborCost: '340.00',
      profit: '832.83',
    });
  });

  it('puts each job on its local day', async () => {
    const { buckets } = await getJuneReport(fixture.api);

    expect(buckets.filter((bucket) => bucket.jobCount > 0)).toMatchObject([
      { from: '2030-06-01', revenue: '60.00' },
      { from: '2030-06-10', revenue: '624.00' },
      { from: '2030-06-20', revenue: '33.33' },
      { from: '2030-06-30', revenue: '500.00' },
    ]);
  });

  it('divides the totals by service', async () => {
    expect((await getJuneReport(fixture.api)).services).toMatchObject([
      { name: 'Coating', qty: 2, revenue: '950.00', productCost: '40.00', profit: '656.67' },
      { name: 'Wash', qty: 4, revenue: '234.00', productCost: '4.50', profit: '155.33' },
      { name: null, qty: 1, revenue: '33.33', productCost: '0.00', profit: '20.83' },
    ]);
  });

  it('ranks products by the cost of what was used', async () => {
    expect((await getJuneReport(fixture.api)).products).toMatchObject([
      { name: 'Ceramic', concentrateUsed: '20', cost: '40.00', jobCount: 2 },
      { name: 'Soap', concentrateUsed: '9', cost: '4.50', jobCount: 3 },
    ]);
  });

  it('counts an expired estimate as lost and an awaited one as neither', async () => {
    expect((await getJuneReport(fixture.api)).winRate).toEqual({
      acceptedCount: 1,
      declinedCount: 1,
      expiredCount: 1,
      awaitingCount: 1,
      percent: '33.3',
    });
  });

  it('values the 243 oz of soap and 30 ml of ceramic that are left', async () => {
    expect((await getJuneReport(fixture.api)).stockValue).toBe('181.50');
  });

  it('is unchanged by new prices, costs and rates', async () => {
    const { api, shop, soap, washService } = await createFixtureMonth();
    const { stockValue, ...reportBefore } = await getJuneReport(api);

    await api
      .patch(`/services/${washService.id}`)
      .send({ price: '99', durationMin: 5 })
      .expect(200);
    await api.patch(`/products/${soap.id}`).send({ costPerContainer: '640' }).expect(200);
    await api.patch(`/shops/${shop.id}`).send({ taxRate: '20', laborRate: '80' }).expect(200);

    expect(await getJuneReport(api)).toMatchObject(reportBefore);
  });

  it('refuses a period that ends before it starts', async () => {
    const response = await fixture.api.get('/reports?from=2030-06-02&to=2030-06-01');

    expect(response.status).toBe(422);
  });

  it.each(['/reports', '/reports/export/jobs'])('refuses %s to a detailer', async (path) => {
    const detailer = await createMember(fixture.shop.id, 'detailer');

    expect((await detailer.api.get(`${path}?${JUNE}`)).status).toBe(403);
  });
});

describe("the bookkeeper's export", () => {
  async function exportRows(table: string) {
    const response = await fixture.api.get(`/reports/export/${table}?${JUNE}`).expect(200);
    return parse(response.text, { bom: true, columns: true });
  }

  it('starts the summary with the totals', async () => {
    expect((await exportRows('summary'))[0]).toMatchObject({
      Item: '2030-06-01 to 2030-06-30',
      Revenue: '1217.33',
      Profit: '832.83',
      Tax: '100.43',
    });
  });

  it('lists each job with its balance and profit', async () => {
    expect(await exportRows('jobs')).toMatchObject([
      { Completed: '2030-06-01', Invoice: '2', Total: '64.95', Balance: '4.95', Profit: '39.00' },
      { Completed: '2030-06-10', Invoice: '', Total: '129.90', Profit: '80.00' },
      { Completed: '2030-06-10', Services: 'Wash, Coating', Total: '545.58', Profit: '333.00' },
      { Completed: '2030-06-20', Total: '36.08', Profit: '20.83' },
      { Completed: '2030-06-30', Total: '541.25', Profit: '360.00' },
    ]);
  });

  it('escapes text that a spreadsheet would run as a formula', async () => {
    expect((await exportRows('jobs'))[3]).toMatchObject({ Services: "'=Scuff repair" });
  });

  it('lists a void invoice without its amounts', async () => {
    expect(await exportRows('invoices')).toMatchObject([
      { Invoice: '1', Status: 'void', Total: '' },
      { Invoice: '2', Status: 'issued', Total: '64.95' },
    ]);
  });

  it('keeps void payments out of the amount column', async () => {
    expect(await exportRows('payments')).toMatchObject([
      { Date: '2030-06-01', Method: 'cash', Amount: '', 'Voided amount': '6.00' },
      { Date: '2030-06-10', Method: 'card', Amount: '60.00', 'Voided amount': '' },
    ]);
  });
});
