import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const settings = {
  DATABASE_URL: 'postgres://glossbay@db.example/glossbay',
  SMTP_URL: 'smtp://user:password@mail.example:587',
  MAIL_FROM: 'Glossbay <no-reply@glossbay.example>',
  PUBLIC_URL: 'https://api.glossbay.example/',
  MEDIA_DIRECTORY: '/var/lib/glossbay/media',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
};

it.each([
  ['a missing DATABASE_URL', 'DATABASE_URL', undefined],
  ['a short AUTH_SECRET', 'AUTH_SECRET', '0123456789abcdef'],
  ['a repetitive AUTH_SECRET', 'AUTH_SECRET', 'changeme'.repeat(4)],
  ['a public PUBLIC_URL without TLS', 'PUBLIC_URL', 'http://api.glossbay.example'],
  ['a PUBLIC_URL that is not a URL', 'PUBLIC_URL', 'api.glossbay.example'],
])('refuses %s and names the setting', (_title, name, value) => {
  expect(() => parseConfig({ ...settings, [name]: value })).toThrow(name);
});

it('allows plain HTTP on a private network', () => {
  expect(parseConfig({ ...settings, PUBLIC_URL: 'http://192.168.1.20:3000' }).PUBLIC_URL).toBe(
    'http://192.168.1.20:3000',
  );
});

it('requires TLS from a public mail relay', () => {
  expect(parseConfig(settings).SMTP_URL).toBe(
    'smtp://user:password@mail.example:587?requireTLS=true',
  );
});
