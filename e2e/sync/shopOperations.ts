import { isEstimateClosed } from '@domain/estimates';
import { createLine, getAmount, pickId, SCHEDULED_AT, type Operation } from './operation.ts';

export const STOCK_OPERATIONS: Operation[] = [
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

export const SALES_OPERATIONS: Operation[] = [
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
    const acceptance = { scheduledAt: SCHEDULED_AT, assigneeId };
    await mutate('acceptEstimate', { id: estimate.id, ...acceptance });
  },
  async (input) => {
    const { mutate, random, replica } = input;
    const id = pickId(random, replica.estimates);
    if (!id) return;
    const actionDraw = random.getFraction();
    if (actionDraw < 0.2) return mutate('deleteEstimate', { id });
    if (actionDraw < 0.6) {
      await mutate('updateEstimate', { id, changes: { lines: [createLine(input)] } });
    } else {
      await mutate('updateEstimate', { id, changes: { validUntil: '2020-01-01' } });
      await mutate('renewEstimate', { id });
    }
    await mutate('markEstimateSent', { id });
  },
];
