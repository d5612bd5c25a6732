import { expect, it } from 'vitest';
import { createShop, post } from '../../test/factories.ts';

const CLIENTS_CSV = `name\n${Array.from({ length: 1000 }, (_, index) => `Client ${index}`).join('\n')}`;

it('compresses an import preview', async () => {
  const { api } = await createShop();

  const response = await api.post('/clients/import').type('text/csv').send(CLIENTS_CSV);

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('compresses a large sync page', async () => {
  const { api } = await createShop();
  const preview = await api.post('/clients/import').type('text/csv').send(CLIENTS_CSV);
  await post(api, `/clients/import/${preview.body.id}/confirm`);

  expect((await api.get('/sync')).headers['content-encoding']).toBe('gzip');
});
