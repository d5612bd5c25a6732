import { randomUUID } from 'node:crypto';
import { DEFAULT_VEHICLE_SIZES } from '@domain/services';
import type {
  Client,
  Estimate,
  Job,
  Member,
  Product,
  Service,
  Shop,
  Sop,
  Vehicle,
} from '@/backend/types';

export const SHOP_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';

const CREATED_AT = '2026-06-01T12:00:00.000Z';

function buildRecordFields() {
  return {
    id: randomUUID(),
    shopId: SHOP_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    archivedAt: null,
  };
}

export function buildShop(fields: Partial<Shop> = {}): Shop {
  return {
    id: SHOP_ID,
    name: 'Shine Works',
    needsNameReview: false,
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'America/Chicago',
    ownerId: USER_ID,
    email: null,
    phone: null,
    address: null,
    taxRate: '0',
    laborRate: null,
    vehicleSizes: DEFAULT_VEHICLE_SIZES,
    createdAt: CREATED_AT,
    deletionRequestedAt: null,
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    ...buildRecordFields(),
    role: 'detailer',
    status: 'active',
    email: 'member@shop.example',
    displayName: 'Test Member',
    ...fields,
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    ...buildRecordFields(),
    sku: null,
    name: 'All Purpose Cleaner',
    category: 'Cleaners',
    brand: null,
    containerSize: '128',
    unit: 'oz',
    costPerContainer: '64',
    reorderLevel: '32',
    defaultDilutionN: null,
    qtyOnHand: '256',
    qtyReserved: '0',
    needsRecount: false,
    lastCountedAt: null,
    isUnitLocked: false,
    ...fields,
  };
}

export function buildSop(fields: Partial<Sop> = {}): Sop {
  const steps = ['Rinse', 'Dry'].map((text) => ({
    id: randomUUID(),
    text,
    photoKey: null,
    minutes: null,
  }));
  return { ...buildRecordFields(), title: 'Wash', category: 'Exterior', steps, ...fields };
}

export function buildService(fields: Partial<Service> = {}): Service {
  return {
    ...buildRecordFields(),
    name: 'Full Detail',
    price: '150',
    durationMin: 120,
    sopId: null,
    recipeLines: [],
    sizeOverrides: [],
    repeatIntervalDays: null,
    ...fields,
  };
}

export function buildClient(fields: Partial<Client> = {}): Client {
  return {
    ...buildRecordFields(),
    name: 'Test Client',
    email: 'client@mail.example',
    phone: null,
    address: null,
    preferences: '',
    ...fields,
  };
}

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    ...buildRecordFields(),
    clientId: randomUUID(),
    make: 'Toyota',
    model: 'Tacoma',
    year: 2021,
    color: null,
    plate: null,
    sizeId: null,
    notes: '',
    ...fields,
  };
}

function buildLine() {
  return {
    id: randomUUID(),
    serviceItemId: null,
    description: 'Full Detail',
    qty: 1,
    unitPrice: '150',
  };
}

export function buildEstimate(fields: Partial<Estimate> = {}): Estimate {
  return {
    ...buildRecordFields(),
    number: 1,
    clientId: randomUUID(),
    vehicleId: randomUUID(),
    status: 'draft',
    lines: [buildLine()],
    discount: '0',
    taxRate: '0',
    notes: '',
    validUntil: '2999-01-01',
    sentAt: null,
    clientReply: null,
    jobId: null,
    ...fields,
  };
}

export function buildJob(fields: Partial<Job> = {}): Job {
  return {
    ...buildRecordFields(),
    estimateId: null,
    clientId: randomUUID(),
    vehicleId: randomUUID(),
    assigneeId: null,
    status: 'scheduled',
    scheduledAt: '2026-06-02T14:00:00.000Z',
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    address: null,
    lat: null,
    lng: null,
    notes: '',
    discount: '0',
    taxRate: '0',
    laborRate: null,
    client: buildClient(),
    vehicle: buildVehicle(),
    lines: [{ ...buildLine(), durationMin: 120, recipeLines: [], sopId: null }],
    sops: [],
    usages: [],
    stepChecks: [],
    photos: [],
    comments: [],
    inspection: null,
    payments: [],
    invoices: [],
    ...fields,
  };
}
