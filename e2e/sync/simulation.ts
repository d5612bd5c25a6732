import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { Mutation } from '@/sync/mutation';
import { createMember, createOwner } from '../support/accounts.ts';
import { createClientWithVehicle, createService } from '../support/records.ts';
import type { TestBackend } from '../support/testBackend.ts';
import { NETWORK_FAULTS } from './faultyNetwork.ts';
import {
  assertReplicaEqualsServer,
  assertStockEqualsLedger,
  assertWritesAppliedOnce,
} from './invariants.ts';
import { BILLING_OPERATIONS, SCHEDULING_OPERATIONS, WORK_OPERATIONS } from './jobOperations.ts';
import { createPhone, type Phone } from './phone.ts';
import { createRandom, type Random } from './random.ts';
import { SALES_OPERATIONS, STOCK_OPERATIONS } from './shopOperations.ts';

const HOUR_MS = 3_600_000;
const FAULT_PROBABILITY = 0.2;
const MAX_DRAIN_ROUND_COUNT = 600;

const MANAGEMENT_OPERATIONS: Operation[] = [
  ...WORK_OPERATIONS,
  ...STOCK_OPERATIONS,
  ...SALES_OPERATIONS,
  ...SCHEDULING_OPERATIONS,
  ...BILLING_OPERATIONS,
];

export interface SimulationOptions {
  seed: number;
  operationCount: number;
  /** The servers that the phones use, in turn. */
  apiUrls: string[];
  /** Called once, at a random point between operations. */
  restartServer?: () => Promise<void>;
  dropsIdempotencyKeys?: boolean;
}

async function createPhones(backend: TestBackend, options: SimulationOptions): Promise<Phone[]> {
  const owner = await createOwner(backend);
  await createService(owner.api);
  await createClientWithVehicle(owner.api);
  const members = [
    owner,
    await createMember(backend, owner, 'manager'),
    await createMember(backend, owner, 'detailer'),
  ];
  const phones: Phone[] = [];
  for (const [index, member] of members.entries()) {
    const apiUrl = options.apiUrls[index % options.apiUrls.length] ?? backend.url;
    const phone = await createPhone(member, apiUrl, (index - 1) * HOUR_MS);
    const random = createRandom(`${options.seed}/network/${index}`);
    phone.network.dropsIdempotencyKeys = options.dropsIdempotencyKeys ?? false;
    phone.network.getFault = () =>
      random.getFraction() < FAULT_PROBABILITY ? random.pickItem(NETWORK_FAULTS) : undefined;
    phones.push(phone);
  }
  return phones;
}

/** Runs one user operation and returns the writes that it queued. */
async function runOperation(phone: Phone, random: Random): Promise<Mutation[]> {
  const { store, mutate } = phone.runtime.sync;
  const { role, replica } = store.getState();
  const operation = random.pickItem(role === 'detailer' ? WORK_OPERATIONS : MANAGEMENT_OPERATIONS);
  const earlierIds = new Set(phone.getMutations().map(({ id }) => id));
  const writes = new Map<string, Mutation>();
  // A running sync can send and remove a write before the operation returns.
  const unsubscribe = store.subscribe(({ mutations }) => {
    for (const mutation of mutations)
      if (!earlierIds.has(mutation.id)) writes.set(mutation.id, mutation);
  });
  if (replica.shops.size > 0) await operation?.({ phone, replica, random, mutate });
  unsubscribe();
  return [...writes.values()];
}

async function drainPhones(phones: Phone[]): Promise<void> {
  for (const phone of phones) phone.network.getFault = () => undefined;
  for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round += 1) {
    const wasIdle = phones.every((phone) =>
      phone.getMutations().every(({ state }) => state === 'rejected'),
    );
    const results = await Promise.all(phones.map((phone) => phone.sync()));
    if (results.includes(false)) await setTimeout(100);
    else if (wasIdle) return;
  }
  assert.fail(`The queues did not drain in ${MAX_DRAIN_ROUND_COUNT} rounds.`);
}

/** Works one shop from three phones under random faults, drains them, and checks the result. */
export async function runSimulation(
  backend: TestBackend,
  options: SimulationOptions,
): Promise<{ writeCount: number; rejectedCount: number }> {
  const random = createRandom(String(options.seed));
  const phones = await createPhones(backend, options);
  const restartIndex = random.getInteger(0, options.operationCount - 1);
  const writes: Mutation[] = [];
  const backgroundSyncs = new Map<Phone, Promise<unknown>>();

  for (let index = 0; index < options.operationCount; index += 1) {
    const phone = random.pickItem(phones);
    assert(phone);
    writes.push(...(await runOperation(phone, random)));
    if (index === restartIndex && options.restartServer) {
      await Promise.all([...phones.map((other) => other.sync()), options.restartServer()]);
    }
    const eventDraw = random.getFraction();
    if (eventDraw < 0.45) await backgroundSyncs.get(phone);
    if (eventDraw < 0.4) backgroundSyncs.set(phone, phone.sync());
    else if (eventDraw < 0.45) await phone.killDuringSync(random.getInteger(1, 15));
    else if (eventDraw < 0.47) phone.clock.skewMs = random.getInteger(-HOUR_MS, HOUR_MS);
  }

  await Promise.all(backgroundSyncs.values());
  await drainPhones(phones);
  const rejectedIds = new Set(phones.flatMap((phone) => phone.getMutations().map(({ id }) => id)));
  const [ownerPhone] = phones;
  assert(ownerPhone);
  await assertWritesAppliedOnce(ownerPhone.member.api, writes, rejectedIds);
  await assertStockEqualsLedger(ownerPhone.member.api);
  for (const phone of phones) await assertReplicaEqualsServer(phone);
  return { writeCount: writes.length, rejectedCount: rejectedIds.size };
}
