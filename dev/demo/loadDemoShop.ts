import { readdir } from 'node:fs/promises';
import { createShop, joinShop, signIn, type Backend } from '../api/accounts.ts';
import { demoEmails, getSetupApi, type DemoShop } from './demoShop.ts';

const stepsDirectoryUrl = new URL('steps/', import.meta.url);

async function createTeam(backend: Backend, timeZone: string): Promise<DemoShop> {
  const [ownerAccount, managerAccount, detailerAccount] = await Promise.all([
    signIn(backend, { email: demoEmails.owner, displayName: 'Maya Torres' }),
    signIn(backend, { email: demoEmails.manager, displayName: 'Sam Whitfield' }),
    signIn(backend, { email: demoEmails.detailer, displayName: 'Andre Coleman' }),
  ]);
  const owner = await createShop(ownerAccount, {
    name: 'Shine Works',
    currency: 'USD',
    unitSystem: 'oz',
    timeZone,
  });
  const setupApi = getSetupApi({ owner });
  owner.shop = await setupApi.patch(`/shops/${owner.shop.id}`, {
    email: 'hello@shine-works.example',
    phone: '(512) 555-0142',
    address: '410 Foundry Road, Austin, TX',
    taxRate: '8.25',
    laborRate: '25',
  });
  const inviter = { ...owner, api: setupApi };
  return {
    owner,
    manager: await joinShop(managerAccount, inviter, 'manager'),
    detailer: await joinShop(detailerAccount, inviter, 'detailer'),
    databaseUrl: backend.databaseUrl,
  };
}

/** Creates the team, then runs the default export of each file in steps/, in name order. */
export async function loadDemoShop(backend: Backend, timeZone: string): Promise<DemoShop> {
  const demo = await createTeam(backend, timeZone);
  for (const fileName of (await readdir(stepsDirectoryUrl)).sort()) {
    const step: { default: (demo: DemoShop) => Promise<void> } = await import(
      new URL(fileName, stepsDirectoryUrl).href
    );
    await step.default(demo);
  }
  return demo;
}
