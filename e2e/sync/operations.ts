import { isEstimateClosed, type EstimateLine } from '@domain/estimates';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { getActiveRecords, type Replica } from '@/sync/replica';
import type { SyncEngine } from '@/sync/syncEngine';
import type { Phone } from './phone.ts';
import type { Random } from './random.ts';

interface OperationInput {
  phone: Phone;
  replica: Replica;
  random: Random;
  mutate: SyncEngine['mutate'];
}

/** Something that a user does. It does nothing when the phone lacks the records that it needs. */
export type Operation = (input: OperationInput) => Promise<void>;

const SCHEDULED_AT = '2030-06-04T14:00:00.000Z';

function getAmount(random: Random): string {
  return String(random.getInteger(1, 400) / 4);
}

function pickId(
  random: Random,
  recordsById: Replica[Exclude<keyof Replica, 'shops'>],
): string | undefined {
  return random.pickItem(getActiveRecords<{ id: string; archivedAt: string | null }>(recordsById))
    ?.id;
}

function createLine({ replica, random }: OperationInput): EstimateLine {
  const serviceItemId = pickId(random, replica.services) ?? null;
  const qty = random.getInteger(1, 3);
  return {
    id: random.createId(),
    serviceItemId,
    description: 'Work',
    qty,
    unitPrice: getAmount(random),
  };
}

function withJob(operate: (job: Job, input: OperationInput) => Promise<void>): Operation {
  return async (input) => {
    const jobs = [...input.replica.jobs.values()];
    const job = input.random.pickItem(
      input.random.getFraction() < 0.9 ? jobs.filter(isJobOpen) : jobs,
    );
    if (job) await operate(job, input);
  };
}

/** What a detailer can do, and a manager too. */
export const WORK_OPERATIONS: Operation[] = [
  withJob(({ id, status }, { mutate }) =>
    mutate('runJobAction', { id, action: status === 'scheduled' ? 'start' : 'complete' }),
  ),
  withJob(async (job, { mutate, random }) => {
    const step = random.pickItem(job.sops.flatMap((sop) => sop.steps));
    const isDone = random.getFraction() < 0.7;
    if (step) await mutate('setStepCheck', { jobId: job.id, sopStepId: step.id, isDone });
  }),
  withJob(async (job, { mutate, random, replica }) => {
    const productId = pickId(random, replica.products);
    const concentrateUsed = getAmount(random);
    if (productId) await mutate('setUsage', { jobId: job.id, productId, concentrateUsed });
  }),
  withJob(async (job, { mutate, random, phone }) => {
    const id = random.createId();
    await phone.device.photoFiles.savePhoto(id, 'file:///camera.jpg');
    await mutate('addJobPhoto', { id, jobId: job.id, kind: 'before' });
  }),
];

const STOCK_OPERATIONS: Operation[] = [
  // Few names, so that two phones sometimes create the same product and one is refused.
  ({ mutate, random }) =>
    mutate('createProduct', {
      id: random.createId(),
      sku: null,
      name: `Product ${random.getInteger(1, 8)}`,
      category: '',
      brand: null,
      containerSize: '128',
      unit: 'oz',
      costPerContainer: getAmount(random),
      qtyOnHand: getAmount(random),
      reorderLevel: '10',
      defaultDilutionN: null,
    }),
  async ({ mutate, random, replica }) => {
    const id = pickId(random, replica.products);
    if (id) await mutate('updateProduct', { id, changes: { reorderLevel: getAmount(random) } });
  },
  async ({ mutate, random, replica }) => {
    const productId = pickId(random, replica.products);
    const movement = { id: random.createId(), delta: getAmount(random) };
    if (productId) await mutate('receiveStock', { ...movement, productId });
  },
  async ({ mutate, random, replica }) => {
    const productId = pickId(random, replica.products);
    const count = { id: random.createId(), countedQty: getAmount(random) };
    if (productId) await mutate('countStock', { ...count, productId });
  },
  async ({ mutate, random, replica }) => {
    const id = pickId(random, replica.services);
    const productId = pickId(random, replica.products);
    if (!id || !productId) return;
    const line = { id: random.createId(), productId, rtuAmount: getAmount(random), dilutionN: '6' };
    await mutate('updateService', { id, changes: { recipeLines: [line] } });
  },
];

const SALES_OPERATIONS: Operation[] = [
  async ({ mutate, random }) => {
    const clientId = random.createId();
    const contact = { email: null, phone: null, address: null, preferences: '' };
    await mutate('createClient', { id: clientId, name: 'Client', ...contact });
    const details = { year: null, color: null, plate: null, sizeId: 'suv', notes: '' };
    await mutate('createVehicle', {
      id: random.createId(),
      clientId,
      make: 'Kia',
      model: 'EV9',
      ...details,
    });
  },
  async ({ mutate, random, replica }) => {
    const id = pickId(random, replica.clients);
    if (id) await mutate('updateClient', { id, changes: { preferences: getAmount(random) } });
  },
  async (input) => {
    const { mutate, random, replica } = input;
    const vehicle = random.pickItem(replica.vehicles.values());
    if (!vehicle) return;
    const id = random.createId();
    await mutate('createEstimate', {
      id,
      clientId: vehicle.clientId,
      vehicleId: vehicle.id,
      lines: [createLine(input)],
      discount: '0',
      taxRate: '8.25',
      notes: '',
      validUntil: '2999-01-01',
    });
    await mutate('markEstimateSent', { id });
  },
  async ({ mutate, random, replica }) => {
    const estimate = random.pickItem(
      [...replica.estimates.values()].filter((e) => !isEstimateClosed(e)),
    );
    if (!estimate) return;
    if (random.getFraction() < 0.2) return mutate('declineEstimate', { id: estimate.id });
    const assigneeId = pickId(random, replica.members) ?? null;
    const acceptance = { jobId: random.createId(), scheduledAt: SCHEDULED_AT, assigneeId };
    await mutate('acceptEstimate', { id: estimate.id, ...acceptance });
  },
];

const SCHEDULING_OPERATIONS: Operation[] = [
  async (input) => {
    const { mutate, random, replica } = input;
    const vehicle = random.pickItem(replica.vehicles.values());
    const detailer = [...replica.members.values()].find(({ role }) => role === 'detailer');
    if (!vehicle) return;
    await mutate('createJob', {
      id: random.createId(),
      clientId: vehicle.clientId,
      vehicleId: vehicle.id,
      lines: [createLine(input)],
      scheduledAt: SCHEDULED_AT,
      assigneeId: detailer?.id ?? null,
      address: null,
      lat: null,
      lng: null,
      notes: '',
      discount: '0',
    });
  },
  withJob(({ id }, { mutate, random, replica }) =>
    random.getFraction() < 0.2
      ? mutate('runJobAction', { id, action: 'cancel' })
      : mutate('updateJob', { id, changes: { assigneeId: pickId(random, replica.members) } }),
  ),
  withJob((job, input) => {
    const line = input.random.pickItem(job.lines);
    return line && input.random.getFraction() < 0.3
      ? input.mutate('deleteJobLine', { jobId: job.id, lineId: line.id })
      : input.mutate('setJobLine', { jobId: job.id, line: createLine(input) });
  }),
];

export const MANAGEMENT_OPERATIONS: Operation[] = [
  ...WORK_OPERATIONS,
  ...STOCK_OPERATIONS,
  ...SALES_OPERATIONS,
  ...SCHEDULING_OPERATIONS,
];
