import type { ApiClient, Schemas } from '../../dev/api/apiClient.ts';
import { createEmailAddress } from './accounts.ts';

export function createProduct(
  api: ApiClient,
  fields: Partial<Schemas['NewProduct']> = {},
): Promise<Schemas['Product']> {
  return api.post('/products', {
    name: 'All Purpose Cleaner',
    category: 'Cleaners',
    containerSize: '128',
    unit: 'oz',
    costPerContainer: '64',
    qtyOnHand: '256',
    reorderLevel: '32',
    ...fields,
  });
}

interface ClientRecords {
  client: Schemas['Client'];
  vehicle: Schemas['Vehicle'];
}

export async function createClientWithVehicle(
  api: ApiClient,
  fields: Partial<Schemas['NewClient']> = {},
): Promise<ClientRecords> {
  const client = await api.post<Schemas['Client']>('/clients', {
    name: 'Casey Client',
    email: createEmailAddress('client.example'),
    ...fields,
  });
  const vehicleInput = { clientId: client.id, year: 2021, make: 'Toyota', model: 'Tacoma' };
  return { client, vehicle: await api.post('/vehicles', vehicleInput) };
}

interface ServiceRecords {
  product: Schemas['Product'];
  sop: Schemas['Sop'];
  service: Schemas['Service'];
}

/** Creates a 150.00 service with a two-step SOP, which uses 2 oz of one product's concentrate. */
export async function createService(api: ApiClient): Promise<ServiceRecords> {
  const product = await createProduct(api);
  const sop = await api.post<Schemas['Sop']>('/sops', {
    title: 'Wash',
    steps: [{ text: 'Rinse' }, { text: 'Dry' }],
  });
  const service = await api.post<Schemas['Service']>('/services', {
    name: 'Full Detail',
    price: '150',
    durationMin: 120,
    sopId: sop.id,
    recipeLines: [{ productId: product.id, rtuAmount: '22', dilutionN: '10' }],
  });
  return { product, sop, service };
}

type EstimateRecords = ServiceRecords & ClientRecords & { estimate: Schemas['Estimate'] };

export async function createDraftEstimate(api: ApiClient): Promise<EstimateRecords> {
  const records = { ...(await createService(api)), ...(await createClientWithVehicle(api)) };
  const estimate = await api.post<Schemas['Estimate']>('/estimates', {
    clientId: records.client.id,
    vehicleId: records.vehicle.id,
    lines: [{ serviceItemId: records.service.id }],
  });
  return { ...records, estimate };
}

/** Creates a job from an accepted estimate. It is scheduled for now unless `fields` differ. */
export async function createScheduledJob(
  api: ApiClient,
  fields: Partial<Schemas['EstimateAcceptance']> = {},
): Promise<EstimateRecords & { job: Schemas['Job'] }> {
  const records = await createDraftEstimate(api);
  const estimatePath = `/estimates/${records.estimate.id}`;
  await api.post(`${estimatePath}/mark-sent`);
  const estimate = await api.post<Schemas['Estimate']>(`${estimatePath}/accept`, {
    scheduledAt: new Date().toISOString(),
    ...fields,
  });
  return { ...records, estimate, job: await api.get(`/jobs/${estimate.jobId}`) };
}
