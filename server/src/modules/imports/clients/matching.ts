import { drainInBatches } from '../../../batches.ts';
import { toMatchKey } from '../matchKey.ts';
import { addToMultimap } from '../multimap.ts';
import type { ClientValues, VehicleValues } from './columns.ts';
import { getDraftValues, getVehicleKeys, type ClientDraft, type VehicleDraft } from './drafts.ts';
import type { RecordInput } from './readRows.ts';

export interface ClientIndex {
  /** Indexes `draft` under its current values. Call it again after they change. */
  addDraft(draft: ClientDraft): void;
  /** Returns every client that `input` can mean. More than one is ambiguous. */
  findMatches(input: RecordInput<ClientValues>): ClientDraft[];
}

/** The last 9 digits identify a number with or without its country code and trunk prefix. */
function normalizePhone(phone: string | null | undefined): string {
  return (phone ?? '').replace(/\D/g, '').slice(-9);
}

function isContradiction<Value>(first: Value | undefined, second: Value | undefined): boolean {
  return Boolean(first && second && first !== second);
}

/** Whether a row of the file can match the stored `client`, by any key that the index has. */
export function createCandidateFilter(
  inputs: RecordInput<ClientValues>[],
): (client: ClientValues & { id: string }) => boolean {
  const collectKeys = (
    getKey: (input: RecordInput<ClientValues>) => string | null | undefined,
  ): Set<unknown> => new Set(inputs.map(getKey).filter(Boolean));
  const ids = collectKeys(({ id }) => id);
  const nameKeys = collectKeys(({ values }) => toMatchKey(values.name));
  const emails = collectKeys(({ values }) => values.email);
  const phoneKeys = collectKeys(({ values }) => normalizePhone(values.phone));
  return ({ id, name, email, phone }) =>
    ids.has(id) ||
    nameKeys.has(toMatchKey(name)) ||
    emails.has(email) ||
    phoneKeys.has(normalizePhone(phone));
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

/**
 * Matches by id, else by name with the email or the phone, else by a name whose contact does not
 * contradict the row. Only a row without a name matches by contact alone: families share one.
 * Empties `drafts`.
 */
export async function createClientIndex(drafts: ClientDraft[]): Promise<ClientIndex> {
  const draftsById = new Map<string, ClientDraft>();
  const draftsByKey = new Map<string, ClientDraft[]>();
  const phoneKeysByDraft = new Map<ClientDraft, string>();

  function addDraft(draft: ClientDraft): void {
    draftsById.set(draft.id, draft).set(draft.fileId ?? draft.id, draft);
    const values = getDraftValues<ClientValues>(draft);
    phoneKeysByDraft.set(draft, normalizePhone(values.phone));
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
    if (contactMatches) return contactMatches;

    const phoneKey = normalizePhone(values.phone);
    return findByKey(`name:${toMatchKey(values.name)}`).filter(
      (draft) =>
        !isContradiction(draft.changedValues.email ?? draft.stored?.email, values.email) &&
        !isContradiction(phoneKeysByDraft.get(draft), phoneKey),
    );
  }

  await drainInBatches(drafts, addDraft);
  return { addDraft, findMatches };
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

  const { plateKey, modelKey } = getVehicleKeys(values);
  const isSamePlate = ({ keys, fileId }: VehicleDraft): boolean =>
    plateKey !== '' && keys.plateKey === plateKey && !isContradiction(fileId, id);
  const isSameModel = ({ keys, stored, lineNumber }: VehicleDraft): boolean =>
    lineNumber === undefined &&
    keys.modelKey === modelKey &&
    !isContradiction(stored?.year, values.year) &&
    !isContradiction(keys.plateKey, plateKey);
  return drafts.find(isSamePlate) ?? drafts.find(isSameModel);
}
