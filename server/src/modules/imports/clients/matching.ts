import { toMatchKey } from '../matchKey.ts';
import { addToMultimap } from '../multimap.ts';
import type { ClientValues, VehicleValues } from './columns.ts';
import { getDraftValues, type ClientDraft, type VehicleDraft } from './drafts.ts';
import type { RecordInput } from './readRows.ts';

export interface ClientIndex {
  /** Indexes `draft` under its current values. Call it again after they change. */
  addDraft(draft: ClientDraft): void;
  /** Returns every client that `input` can mean. More than one is ambiguous. */
  findMatches(input: RecordInput<ClientValues>): ClientDraft[];
}

function normalizePlate(plate: string | null | undefined): string {
  return toMatchKey(plate).replace(/[\s-]/g, '');
}

/** The last 9 digits identify a number with or without its country code and trunk prefix. */
function normalizePhone(phone: string | null | undefined): string {
  return (phone ?? '').replace(/\D/g, '').slice(-9);
}

function isContradiction<Value>(first: Value | undefined, second: Value | undefined): boolean {
  return Boolean(first && second && first !== second);
}

/** Returns the lookup keys of a client, from the most to the least specific. */
function getContactKeys({ name, email, phone }: Partial<ClientValues>): string[] {
  const nameKey = toMatchKey(name);
  const phoneKey = normalizePhone(phone);
  return [
    ...(email ? [`email:${email}:${nameKey}`] : []),
    ...(phoneKey ? [`phone:${phoneKey}:${nameKey}`] : []),
  ];
}

function hasContradictingContact(draft: ClientDraft, values: Partial<ClientValues>): boolean {
  const { email, phone } = getDraftValues<ClientValues>(draft);
  return (
    isContradiction(email, values.email) ||
    isContradiction(normalizePhone(phone), normalizePhone(values.phone))
  );
}

/**
 * Matches by id, else by name with the email or the phone, else by a name whose contact does not
 * contradict the row. Only a row without a name matches by contact alone: families share one.
 */
export function createClientIndex(drafts: ClientDraft[]): ClientIndex {
  const draftsById = new Map<string, ClientDraft>();
  const draftsByKey = new Map<string, ClientDraft[]>();

  function addDraft(draft: ClientDraft): void {
    draftsById.set(draft.id, draft).set(draft.fileId ?? draft.id, draft);
    const values = getDraftValues<ClientValues>(draft);
    const keys = [
      `name:${toMatchKey(values.name)}`,
      ...getContactKeys(values),
      ...getContactKeys({ ...values, name: undefined }),
    ];
    for (const key of keys) {
      if (!draftsByKey.get(key)?.includes(draft)) addToMultimap(draftsByKey, key, draft);
    }
  }

  function findMatches({ id, isStored, values }: RecordInput<ClientValues>): ClientDraft[] {
    const idMatch = id && draftsById.get(id);
    if (idMatch) return [idMatch];
    if (isStored) return [];

    const findByKey = (key: string): ClientDraft[] =>
      (draftsByKey.get(key) ?? []).filter((draft) => !isContradiction(draft.fileId, id));
    const contactMatches = getContactKeys(values)
      .map(findByKey)
      .find((matches) => matches.length > 0);
    return (
      contactMatches ??
      findByKey(`name:${toMatchKey(values.name)}`).filter(
        (draft) => !hasContradictingContact(draft, values),
      )
    );
  }

  drafts.forEach(addDraft);
  return { addDraft, findMatches };
}

function isSameModel(vehicle: Partial<VehicleValues>, values: Partial<VehicleValues>): boolean {
  return (
    toMatchKey(vehicle.make) === toMatchKey(values.make) &&
    toMatchKey(vehicle.model) === toMatchKey(values.model) &&
    !isContradiction(vehicle.year, values.year) &&
    !isContradiction(normalizePlate(vehicle.plate), normalizePlate(values.plate))
  );
}

/**
 * Matches one of a client's vehicles by id, else by plate, else by make and model. A vehicle that an
 * earlier row took is not matched by model again, because a fleet has identical ones.
 */
export function findVehicle(
  drafts: VehicleDraft[],
  { id, isStored, values }: RecordInput<VehicleValues>,
): VehicleDraft | undefined {
  const idMatch = id && drafts.find((draft) => draft.id === id || draft.fileId === id);
  if (idMatch) return idMatch;
  if (isStored) return undefined;

  const candidates = drafts.filter((draft) => !isContradiction(draft.fileId, id));
  const plate = normalizePlate(values.plate);
  const plateMatch =
    plate &&
    candidates.find(
      (draft) => normalizePlate(getDraftValues<VehicleValues>(draft).plate) === plate,
    );
  return (
    plateMatch ||
    candidates.find(
      ({ stored, lineNumber }) => stored && lineNumber === undefined && isSameModel(stored, values),
    )
  );
}
