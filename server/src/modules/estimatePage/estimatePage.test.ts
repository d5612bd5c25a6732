import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEmailedEstimate, emailEstimate } from '../../../test/estimateEmails.ts';
import { get, post } from '../../../test/factories.ts';
import { clock, createApi, dependencies } from '../../../test/testServer.ts';
import { shops } from '../shops/tables.ts';

type Fixture = Awaited<ReturnType<typeof createEmailedEstimate>>;

const AFTER_EXPIRY = '2030-07-04T05:00:00Z';

async function getPageHtml(pagePath: string) {
  return (await createApi().get(pagePath).expect(200)).text;
}

function submitReply(pagePath: string, decision: string, note = '') {
  return createApi().post(pagePath).type('form').send({ decision, note });
}

function getEstimate({ api, estimate }: Fixture) {
  return get(api, `/estimates/${estimate.id}`);
}

function editEstimate({ api, estimate }: Fixture) {
  return api.patch(`/estimates/${estimate.id}`).send({ discount: '10' }).expect(200);
}

describe('opening the page', () => {
  it('changes nothing', async () => {
    const fixture = await createEmailedEstimate();
    const { cursor } = await get(fixture.api, '/sync');

    await getPageHtml(fixture.pagePath);

    expect((await get(fixture.api, '/sync')).cursor).toBe(cursor);
  });

  it("escapes the client's name", async () => {
    const { api, client, pagePath } = await createEmailedEstimate();
    await api.patch(`/clients/${client.id}`).send({ name: '<b>Zoë & Łukasz</b>' }).expect(200);

    expect(await getPageHtml(pagePath)).toContain('&lt;b&gt;Zoë &amp; Łukasz&lt;/b&gt;');
  });

  it('does not upgrade the form to HTTPS', async () => {
    const { pagePath } = await createEmailedEstimate();

    const response = await createApi().get(pagePath);

    expect(response.headers['content-security-policy']).toMatch(
      /^default-src 'none'; style-src 'sha256-\S+'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'$/,
    );
  });

  it('answers an unknown link with a 404 page', async () => {
    const response = await createApi().get('/estimate/0123');

    expect(response.status).toBe(404);
    expect(response.text).toContain('We can’t find this estimate');
  });

  it('shows no prices once the estimate is edited', async () => {
    const fixture = await createEmailedEstimate();

    await editEstimate(fixture);

    expect(await getPageHtml(fixture.pagePath)).not.toContain('$');
  });

  it('keeps the first link open when the same terms are sent again', async () => {
    const fixture = await createEmailedEstimate();

    await emailEstimate(fixture);

    expect(await getPageHtml(fixture.pagePath)).toContain('Accept estimate');
  });
});

describe('replying', () => {
  it('saves an acceptance for the shop to schedule', async () => {
    const fixture = await createEmailedEstimate();

    await submitReply(fixture.pagePath, 'accepted', 'Friday\r\nor Monday').expect(303);

    expect(await getEstimate(fixture)).toMatchObject({
      status: 'sent',
      jobId: null,
      clientReply: { decision: 'accepted', note: 'Friday\nor Monday' },
    });
  });

  it('redirects to a confirmation', async () => {
    const { pagePath } = await createEmailedEstimate();

    const response = await submitReply(pagePath, 'declined').redirects(1);

    expect(response.text).toContain('You declined this estimate');
  });

  it('records one event for simultaneous replies', async () => {
    const { api, pagePath } = await createEmailedEstimate();

    await Promise.all([1, 2, 3].map(() => submitReply(pagePath, 'accepted')));

    const events: { type: string }[] = (await get(api, '/activity')).items;
    expect(events.filter(({ type }) => type === 'estimate.accepted_by_client')).toHaveLength(1);
  });

  it('lets a client who declined accept after all', async () => {
    const fixture = await createEmailedEstimate();
    await submitReply(fixture.pagePath, 'declined');

    await submitReply(fixture.pagePath, 'accepted');

    expect((await getEstimate(fixture)).clientReply.decision).toBe('accepted');
  });

  it('does not let a client take an acceptance back', async () => {
    const fixture = await createEmailedEstimate();
    await submitReply(fixture.pagePath, 'accepted');

    await submitReply(fixture.pagePath, 'declined');

    expect((await getEstimate(fixture)).clientReply.decision).toBe('accepted');
  });

  it('lets the shop schedule an acceptance made in time after the validity ends', async () => {
    const { api, estimate, pagePath } = await createEmailedEstimate();
    await submitReply(pagePath, 'accepted');
    clock.set(AFTER_EXPIRY);

    const acceptance = { scheduledAt: '2030-07-10T14:00:00Z' };
    const acceptedEstimate = await post(api, `/estimates/${estimate.id}/accept`, acceptance);

    expect(acceptedEstimate.status).toBe('accepted');
  });

  it('returns an overlong note to the form with an error', async () => {
    const { pagePath } = await createEmailedEstimate();
    const note = 'a'.repeat(5001);

    const response = await submitReply(pagePath, 'accepted', note);

    expect(response.status).toBe(422);
    expect(response.text).toContain(`${note}</textarea>`);
  });
});

describe.each<[string, string, (fixture: Fixture) => unknown]>([
  ['edited', 'This estimate has changed', editEstimate],
  [
    'edited and sent again',
    'This estimate has changed',
    async (fixture) => {
      await editEstimate(fixture);
      await emailEstimate(fixture);
    },
  ],
  ['expired', 'This estimate has expired', () => clock.set(AFTER_EXPIRY)],
  [
    'renewed and sent again',
    'This estimate has changed',
    async (fixture) => {
      clock.set(AFTER_EXPIRY);
      await post(fixture.api, `/estimates/${fixture.estimate.id}/renew`);
      await emailEstimate(fixture);
    },
  ],
  [
    'declined by the shop',
    'This estimate was declined',
    ({ api, estimate }) => post(api, `/estimates/${estimate.id}/decline`),
  ],
  [
    'deleted',
    'This estimate is no longer available',
    ({ api, estimate }) => api.delete(`/estimates/${estimate.id}`).expect(204),
  ],
  [
    'from a closed shop',
    'has closed its account',
    ({ shop }) =>
      dependencies.db
        .update(shops)
        .set({ deletionRequestedAt: '2030-06-03T15:00:00Z' })
        .where(eq(shops.id, shop.id)),
  ],
])('an estimate that is %s', (_name, expectedNotice, changeEstimate) => {
  it(`answers an acceptance from the old link with "${expectedNotice}"`, async () => {
    const fixture = await createEmailedEstimate();
    await changeEstimate(fixture);

    const response = await submitReply(fixture.pagePath, 'accepted').redirects(1);

    expect(response.text).toContain(expectedNotice);
    const { rows } = await dependencies.pool.query(
      'select client_reply from estimates where id = $1',
      [fixture.estimate.id],
    );
    expect(rows).toEqual([{ client_reply: null }]);
  });
});
