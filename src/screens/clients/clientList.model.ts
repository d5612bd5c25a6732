import type { VehicleSize } from '@domain/services';
import { getVehicleTitle } from '@domain/vehicles';
import type { Client, Vehicle } from '@/backend/types';
import { createSearchIndex, normalizeText, type SearchIndex } from '@/components/list/searchIndex';
import { joinDetails } from '@/i18n/joinDetails';

export interface ClientEntry {
  client: Client;
  vehicles: Vehicle[];
}

const PHONE_QUERY_PATTERN = /^[\d\s()+./-]+$/;

/** The final digits of a phone number are the same with a country code, a trunk prefix or neither. */
const SUBSCRIBER_DIGIT_COUNT = 9;

/** Returns each client with their vehicles, ordered by name without regard to case or accents. */
export function createClientEntries(
  clients: readonly Client[],
  vehicles: readonly Vehicle[],
): ClientEntry[] {
  const entriesByClientId = new Map<string, ClientEntry>(
    clients.map((client) => [client.id, { client, vehicles: [] }]),
  );
  for (const vehicle of vehicles) entriesByClientId.get(vehicle.clientId)?.vehicles.push(vehicle);

  // `localeCompare` calls into the platform on Hermes, which is too slow for thousands of names.
  return [...entriesByClientId.values()]
    .map((entry) => ({ entry, key: normalizeText(entry.client.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
}

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function removeHyphens(text: string): string {
  return text.replaceAll('-', '');
}

function getVehicleSearchText({ make, model, plate }: Vehicle): string {
  return plate ? `${make} ${model} ${plate} ${plate.replace(/[\s-]/g, '')}` : `${make} ${model}`;
}

/** Returns what a client can be found by, with the phone number and plates also unformatted. */
export function getClientSearchText({ client, vehicles }: ClientEntry): string {
  const { name, email, phone } = client;
  const phoneText = phone ? `${phone} ${getDigits(phone)}` : '';
  return `${name} ${email ?? ''} ${phoneText} ${vehicles.map(getVehicleSearchText).join(' ')}`;
}

function normalizeQuery(query: string): string {
  const isPhoneNumber = PHONE_QUERY_PATTERN.test(query);
  return isPhoneNumber ? getDigits(query).slice(-SUBSCRIBER_DIGIT_COUNT) : removeHyphens(query);
}

export function createClientIndex(entries: readonly ClientEntry[]): SearchIndex<ClientEntry> {
  const index = createSearchIndex(entries, (entry) => removeHyphens(getClientSearchText(entry)));
  return { ...index, search: (query) => index.search(normalizeQuery(query)) };
}

export function formatContact({ phone, email }: Client): string | undefined {
  return phone ?? email ?? undefined;
}

/** Returns the line under a vehicle's title, such as "Truck · Red · ABC 123". */
export function formatVehicleDetails(vehicle: Vehicle, sizes: readonly VehicleSize[]): string {
  const size = sizes.find(({ id }) => id === vehicle.sizeId);
  return joinDetails([size?.name, vehicle.color, vehicle.plate]);
}

export function formatVehicleTitles(vehicles: readonly Vehicle[]): string {
  return vehicles.map(getVehicleTitle).join(', ');
}
