import type { Schemas } from '../dev/api/apiClient.ts';
import { loadDemoShop } from '../dev/demo/loadDemoShop.ts';
import { expect, test } from './support/fixtures.ts';

test('loads a demo shop with estimates in every state', async ({ backend }) => {
  const { owner } = await loadDemoShop(backend, 'America/Chicago');

  const estimates = await owner.api.list<Schemas['Estimate']>('/estimates');

  expect(new Set(estimates.map(({ status }) => status))).toEqual(
    new Set(['draft', 'sent', 'accepted', 'declined', 'expired']),
  );
});
