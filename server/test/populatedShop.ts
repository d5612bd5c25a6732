import { sql } from 'drizzle-orm';
import { existsSync, readdirSync } from 'node:fs';
import { getShopMediaDirectory } from '../src/media/mediaPaths.ts';
import { createMember, createStartedJob, get, post } from './factories.ts';
import { signedInspection } from './inspections.ts';
import { uploadPhoto, uploadStepPhoto } from './photos.ts';
import { dependencies } from './testServer.ts';

/**
 * Creates a shop with every kind of record around one completed job. Each piece of the client's
 * personal data contains `marker`.
 */
export async function createPopulatedShop(marker = 'personal') {
  const fixture = await createStartedJob();
  const { api, shop, client, vehicle } = fixture;
  const jobPath = `/jobs/${fixture.job.id}`;
  const detailer = await createMember(shop.id, 'detailer');
  const patch = (path: string, body: object) => api.patch(path).send(body).expect(200);

  await patch(`/shops/${shop.id}`, { taxRate: '8.25', laborRate: '31' });
  await patch(`/clients/${client.id}`, {
    name: marker,
    email: `${marker}@client.example`,
    phone: marker,
    address: marker,
    preferences: marker,
  });
  await patch(`/vehicles/${vehicle.id}`, { model: marker, plate: marker, notes: marker });
  await patch(jobPath, { assigneeId: detailer.user.id, address: marker, notes: marker });
  const openEstimate = await post(api, '/estimates', {
    clientId: client.id,
    vehicleId: vehicle.id,
    lines: [{ serviceItemId: fixture.service.id, qty: 1 }],
    notes: marker,
  });
  await post(api, `/estimates/${openEstimate.id}/send`);
  await api.post('/clients/import').type('text/csv').send(`name\n${marker}\n`).expect(200);
  await api.get('/inventory/export').expect(200);
  const photo = (await uploadPhoto(api, { jobId: fixture.job.id }).expect(201)).body;
  const stepPhoto = (await uploadStepPhoto(api).expect(201)).body;
  await post(api, `${jobPath}/comments`, { text: marker });
  await post(api, `${jobPath}/inspection/sign`, { ...signedInspection, signerName: marker });
  await api.post(`${jobPath}/complete`).set('Idempotency-Key', 'complete').expect(200);
  const payment = await post(api, `${jobPath}/payments`, {
    amount: '50',
    method: 'cash',
    reference: marker,
  });
  const invoice = await post(api, `${jobPath}/invoices`, { notes: marker });
  const job = await get(api, jobPath);
  return { ...fixture, detailer, job, photo, stepPhoto, payment, invoice };
}

export type PopulatedShop = Awaited<ReturnType<typeof createPopulatedShop>>;

/** Returns the names of the tables with a row that contains `text` in any column. */
export async function findTablesContaining(text: string) {
  const { db } = dependencies;
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const matchingNames = [];
  for (const { name } of tables.rows) {
    const matches = await db.execute(
      sql`select from ${sql.identifier(name)} as record where strpos(record::text, ${text}) > 0`,
    );
    if (matches.rowCount) matchingNames.push(name);
  }
  return matchingNames;
}

export function listShopFiles(shopId: string) {
  const directory = getShopMediaDirectory(dependencies.config, shopId);
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}
