import { expect, it } from 'vitest';
import {
  createEmail,
  getWrongCode,
  requestCode,
  signIn,
  verifyCode,
} from '../../../test/signIn.ts';
import { clock, createApi, dependencies, inbox } from '../../../test/testServer.ts';
import { signInCodes } from './tables.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function postCodeRequest(email: string) {
  return createApi().post('/auth/code').send({ email });
}

/** Requests a code, fails `failureCount` times, and returns the code. */
async function failCode(email: string, failureCount: number) {
  const code = await requestCode(email);
  for (let index = 0; index < failureCount; index++) await verifyCode(email, getWrongCode(code));
  return code;
}

async function suspendAddress(email: string) {
  for (let index = 0; index < 4; index++) {
    await failCode(email, 5);
    clock.advance(MINUTE_MS);
  }
}

it('creates a user with no membership at the first sign-in', async () => {
  const { user, memberships } = await signIn('dana.reyes+work@first.example');

  expect(user).toMatchObject({
    displayName: 'Dana Reyes',
    hasPassword: false,
    isClubMember: false,
  });
  expect(memberships).toEqual([]);
});

it('treats an address as the same in any letter case', async () => {
  const code = await requestCode('case@shop.example');

  const response = await verifyCode(' Case@Shop.Example ', code);

  expect(response.body.user.email).toBe('case@shop.example');
});

it('sends the code in both the text and the HTML of the email', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  expect(inbox.getEmails(email)).toMatchObject([
    { text: expect.stringContaining(code), html: expect.stringContaining(code) },
  ]);
});

it('stores neither the code nor the address', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const rows = await dependencies.db.select().from(signInCodes);

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

it('reports the remaining attempts after a wrong code', async () => {
  const email = createEmail();
  const response = await verifyCode(email, getWrongCode(await requestCode(email)));

  expect(response.body).toMatchObject({ code: 'code_incorrect', remainingAttempts: 4 });
});

it('accepts the right code on the fifth attempt', async () => {
  const email = createEmail();

  expect((await verifyCode(email, await failCode(email, 4))).status).toBe(200);
});

it('refuses the right code after five wrong ones', async () => {
  const email = createEmail();

  const response = await verifyCode(email, await failCode(email, 5));

  expect(response.body.code).toBe('code_attempts_exhausted');
});

it('checks only five of 50 parallel wrong codes', async () => {
  const email = createEmail();
  const wrongCode = getWrongCode(await requestCode(email));

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => verifyCode(email, wrongCode)),
  );

  const problemCodes = responses.map((response) => response.body.code);
  expect(problemCodes.filter((code) => code === 'code_incorrect')).toHaveLength(5);
  expect(problemCodes.filter((code) => code === 'code_attempts_exhausted')).toHaveLength(45);
});

it('starts one session for 10 parallel uses of the right code', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode(email, code)));

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it.each([
  { ageMs: 10 * MINUTE_MS - 1, expectedProblem: undefined },
  { ageMs: 10 * MINUTE_MS, expectedProblem: 'code_expired' },
])(
  'gives $expectedProblem for a code that is $ageMs ms old',
  async ({ ageMs, expectedProblem }) => {
    const email = createEmail();
    const code = await requestCode(email);
    clock.advance(ageMs);

    expect((await verifyCode(email, code)).body.code).toBe(expectedProblem);
  },
);

it('refuses a resend within 60 seconds', async () => {
  const email = createEmail();
  await requestCode(email);
  clock.advance(45_000);

  const response = await postCodeRequest(email);

  expect(response.body).toMatchObject({ code: 'resend_too_soon', retryAfterSeconds: 15 });
});

it('sends one email for 10 parallel code requests', async () => {
  const email = createEmail();

  await Promise.all(Array.from({ length: 10 }, () => postCodeRequest(email)));

  expect(inbox.getEmails(email)).toHaveLength(1);
});

it('gives a resent code five new attempts', async () => {
  const email = createEmail();
  await failCode(email, 5);
  clock.advance(MINUTE_MS);

  expect((await verifyCode(email, await failCode(email, 4))).status).toBe(200);
});

it('starts no cooldown when the send fails', async () => {
  const email = createEmail();
  inbox.setRefusing(true);
  await postCodeRequest(email).expect(502);
  inbox.setRefusing(false);

  expect((await postCodeRequest(email)).status).toBe(200);
});

it('keeps the previous code when a resend fails', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  clock.advance(MINUTE_MS);
  inbox.setRefusing(true);
  await postCodeRequest(email).expect(502);

  expect((await verifyCode(email, code)).status).toBe(200);
});

it('suspends code sign-in after 20 wrong codes', async () => {
  const email = createEmail();
  await suspendAddress(email);

  expect((await postCodeRequest(email)).body.code).toBe('code_sign_in_suspended');
});

it('ends the suspension after 24 hours', async () => {
  const email = createEmail();
  await suspendAddress(email);
  clock.advance(DAY_MS);

  expect((await signIn(email)).user.email).toBe(email);
});

it('refuses an eleventh unused code in an hour', async () => {
  const email = createEmail();
  for (let index = 0; index < 10; index++) {
    await requestCode(email);
    clock.advance(MINUTE_MS);
  }

  expect((await postCodeRequest(email)).body).toMatchObject({ status: 429, code: 'rate_limited' });
});
