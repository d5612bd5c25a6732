import { createDraftEstimate, post } from './factories.ts';
import { inbox } from './testServer.ts';

type EstimateFixture = Awaited<ReturnType<typeof createDraftEstimate>>;

/** Emails the fixture's estimate, and returns the email and the path of the page that it links. */
export async function emailEstimate({ api, estimate, client }: EstimateFixture) {
  await post(api, `/estimates/${estimate.id}/send`);
  const email = inbox.getEmails(client.email).at(-1);
  const pagePath = email?.text?.match(/https:\/\/api\.glossbay\.example(\/estimate\/\w+)/)?.[1];
  if (!email || !pagePath) throw new Error(`${client.email} has no email with an estimate link.`);
  return { email, pagePath };
}

export async function createEmailedEstimate() {
  const fixture = await createDraftEstimate();
  return { ...fixture, ...(await emailEstimate(fixture)) };
}
