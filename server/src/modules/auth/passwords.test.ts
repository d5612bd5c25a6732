import { expect, it } from 'vitest';
import { createUser, post } from '../../../test/factories.ts';
import { createEmail, requestCode, signIn } from '../../../test/signIn.ts';
import { createApi, dependencies } from '../../../test/testServer.ts';
import { getUser } from './users.ts';

const PASSWORD = 'two bucket method';
const NEW_PASSWORD = 'clay bar and wax';

async function createUserWithPassword() {
  const fixture = await createUser();
  await post(fixture.api, '/auth/password', { password: PASSWORD });
  return { ...fixture, email: fixture.user.email };
}

function logIn(email: string, password: string) {
  return createApi().post('/auth/login').send({ email, password });
}

function getMethods(email: string) {
  return post(createApi(), '/auth/methods', { email });
}

it('signs in with a password that was set', async () => {
  const { user } = await createUserWithPassword();

  const response = await logIn(user.email, PASSWORD);

  expect(response.body.user).toMatchObject({ id: user.id, hasPassword: true });
});

it('stores the password as an argon2id hash', async () => {
  const { user } = await createUserWithPassword();

  expect((await getUser(dependencies, user.id)).passwordHash).toMatch(/^\$argon2id\$/);
});

it('refuses a wrong password and an unknown address with the same problem', async () => {
  const { email } = await createUserWithPassword();

  const wrongPassword = await logIn(email, NEW_PASSWORD);
  const unknownAddress = await logIn(createEmail(), PASSWORD);

  expect(wrongPassword.body.code).toBe('password_incorrect');
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

it('refuses even the right password after 10 wrong ones', async () => {
  const { email } = await createUserWithPassword();
  await Promise.all(Array.from({ length: 10 }, () => logIn(email, NEW_PASSWORD)));

  expect((await logIn(email, PASSWORD)).body.code).toBe('rate_limited');
});

it.each([
  [9, 422],
  [10, 204],
  [128, 204],
  [129, 422],
])('answers a password of %i characters with %i', async (length, expectedStatus) => {
  const { api } = await createUser();

  const response = await api.post('/auth/password').send({ password: 'x'.repeat(length) });

  expect(response.status).toBe(expectedStatus);
});

it('offers the password method to a user who has a password', async () => {
  const { email } = await createUserWithPassword();

  expect(await getMethods(email)).toEqual({ hasPassword: true });
});

it('gives the same methods for an unknown address and a user without a password', async () => {
  const { user } = await createUser();

  expect(await getMethods(user.email)).toEqual({ hasPassword: false });
  expect(await getMethods(createEmail())).toEqual({ hasPassword: false });
});

it.each([
  { proof: {}, expectedCode: 'verification_required' },
  { proof: { currentPassword: 'not the password' }, expectedCode: 'password_incorrect' },
  { proof: { code: '123456' }, expectedCode: 'code_expired' },
])('refuses a change with $proof', async ({ proof, expectedCode }) => {
  const { api } = await createUserWithPassword();

  const response = await api.post('/auth/password').send({ password: NEW_PASSWORD, ...proof });

  expect(response.body.code).toBe(expectedCode);
});

it('changes the password with a fresh code', async () => {
  const { api, email } = await createUserWithPassword();

  await post(api, '/auth/password', { password: NEW_PASSWORD, code: await requestCode(email) });

  expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await logIn(email, PASSWORD)).status).toBe(400);
});

it('ends only the other sessions when the password changes', async () => {
  const { api, email } = await createUserWithPassword();
  const otherSession = await signIn(email);

  await post(api, '/auth/password', { password: NEW_PASSWORD, currentPassword: PASSWORD });

  expect((await api.get('/me')).status).toBe(200);
  expect((await otherSession.api.get('/me')).status).toBe(401);
});

it('replaces a forgotten password during a code sign-in', async () => {
  const { api, email } = await createUserWithPassword();

  await signIn(email, { newPassword: NEW_PASSWORD });

  expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await api.get('/me')).status).toBe(401);
});
