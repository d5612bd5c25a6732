import { describe, expect, it } from 'vitest';
import { createInvoicedJob } from '../../test/billingFactories.ts';
import { createDraftEstimate, createScheduledJob, post } from '../../test/factories.ts';
import { signedInspection } from '../../test/inspections.ts';
import { dependencies, inbox } from '../../test/testServer.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { CLIENT_EMAILS_PER_SHOP } from './clientEmail.ts';

async function createSendableEstimate() {
  const fixture = await createDraftEstimate();
  return { ...fixture, sendPath: `/estimates/${fixture.estimate.id}/send` };
}

async function createSendableInvoice() {
  const fixture = await createInvoicedJob();
  return { ...fixture, sendPath: `/invoices/${fixture.invoice.id}/send` };
}

async function createSendableInspection() {
  const fixture = await createScheduledJob();
  await post(fixture.api, `/jobs/${fixture.job.id}/inspection/sign`, signedInspection);
  return { ...fixture, sendPath: `/jobs/${fixture.job.id}/inspection/send` };
}

describe.each([
  ['an estimate', createSendableEstimate],
  ['an invoice', createSendableInvoice],
  ['an inspection', createSendableInspection],
])('emailing %s', (_title, createDocument) => {
  it("directs replies to the shop's address", async () => {
    const { api, shop, client, sendPath } = await createDocument();
    await api.patch(`/shops/${shop.id}`).send({ email: 'desk@shop.example' }).expect(200);

    await post(api, sendPath);

    expect(inbox.getEmails(client.email)[0]?.replyTo?.value).toEqual([
      { name: 'Shine Works', address: 'desk@shop.example' },
    ]);
  });

  it('directs replies to the sender when the shop has no address', async () => {
    const { api, user, shop, client, sendPath } = await createDocument();
    await api.patch(`/shops/${shop.id}`).send({ email: null }).expect(200);

    await post(api, sendPath);

    expect(inbox.getEmails(client.email)[0]?.replyTo?.value[0].address).toBe(user.email);
  });

  it('refuses a client without an email address', async () => {
    const { api, client, sendPath } = await createDocument();
    await api.patch(`/clients/${client.id}`).send({ email: null }).expect(200);

    const response = await api.post(sendPath).send({});

    expect(response.body).toMatchObject({ status: 422, code: 'client_email_missing' });
  });

  it("refuses a shop's 201st email in an hour", async () => {
    const { api, shop, client, sendPath } = await createDocument();
    for (let count = 0; count < 200; count++) {
      await enforceRateLimit(dependencies, CLIENT_EMAILS_PER_SHOP, shop.id);
    }

    const response = await api.post(sendPath).send({});

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(inbox.getEmails(client.email)).toEqual([]);
  });
});
