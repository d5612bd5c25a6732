import { randomUUID } from 'node:crypto';
import { post } from './factories.ts';
import { createApi, inbox } from './testServer.ts';

export function createEmail(domain = 'shop.example') {
  return `${randomUUID()}@${domain}`;
}

/** Requests a code and returns it as read from the email's subject. */
export async function requestCode(email: string) {
  await post(createApi(), '/auth/code', { email });
  return inbox.getEmails(email).at(-1)?.subject?.match(/\d{6}/)?.[0] ?? '';
}

export function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

export function verifyCode(email: string, code: string, fields: object = {}) {
  return createApi()
    .post('/auth/verify')
    .send({ email, code, ...fields });
}

export async function signIn(email: string, fields: object = {}) {
  const { body } = await verifyCode(email, await requestCode(email), fields).expect(200);
  return { ...body, api: createApi(body.token) };
}
