import { drainInBatches } from '../../../batches.ts';
import type { ShopScope } from '../../../context.ts';
import { CLIENT_IMPORT_FIELDS, VEHICLE_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getVehicleTitle } from '../../../domain/vehicles.ts';
import { describeChanges, selectChangedValues } from '../changes.ts';
import { toMatchKey } from '../matchKey.ts';
import { createRowError, findMissingFields } from '../rowErrors.ts';
import type { PreviewRow, RowError } from '../schemas.ts';
import type { ClientValues, VehicleValues } from './columns.ts';
import {
  getDraftValues,
  getVehicleKeys,
  loadClientDrafts,
  type ClientDraft,
  type VehicleDraft,
} from './drafts.ts';
import {
  createCandidateFilter,
  createClientIndex,
  findVehicle,
  type ClientIndex,
} from './matching.ts';
import type { ClientFileRow, RecordInput } from './readRows.ts';

export interface PlannedRow {
  previewRow: PreviewRow;
  /** For a valid row: the row reduced to its changes where it matched a stored record. */
  pendingRow?: ClientFileRow;
  client?: ClientDraft;
}

interface RowMatch {
  client: ClientDraft | undefined;
  vehicle: VehicleDraft | undefined;
  errors: RowError[];
}

/** A client's values repeat on each of their rows. Only two different changes conflict. */
function findConflicts(draft: ClientDraft, values: Partial<ClientValues>): RowError[] {
  const changedValues = selectChangedValues(CLIENT_IMPORT_FIELDS, draft.stored, values);
  return CLIENT_IMPORT_FIELDS.flatMap((field) => {
    const value = changedValues[field];
    const earlierValue = draft.changedValues[field];
    if (!value || !earlierValue || toMatchKey(value) === toMatchKey(earlierValue)) {
      return [];
    }
    return createRowError('conflicting_value', { field, value, otherLineNumber: draft.lineNumber });
  });
}

function findClientErrors(row: ClientFileRow, matches: ClientDraft[]): RowError[] {
  const [client] = matches;
  if (matches.length > 1) return [createRowError('ambiguous_client')];
  if (client) return findConflicts(client, row.client.values);
  if (row.client.isStored) return [createRowError('record_changed')];
  return findMissingFields({ values: row.client.values, errors: row.errors }, ['name']);
}

function findVehicleErrors(row: ClientFileRow, vehicle: VehicleDraft | undefined): RowError[] {
  if (vehicle?.lineNumber) {
    return [createRowError('duplicate_vehicle', { otherLineNumber: vehicle.lineNumber })];
  }
  if (vehicle || !row.vehicle) return [];
  if (row.vehicle.isStored) return [createRowError('record_changed')];
  return findMissingFields({ values: row.vehicle.values, errors: row.errors }, ['make', 'model']);
}

function matchRow(row: ClientFileRow, index: ClientIndex): RowMatch {
  const matches = index.findMatches(row.client);
  const [client] = matches;
  const vehicle = client && row.vehicle && findVehicle(client.vehicles, row.vehicle);
  const errors = [...findClientErrors(row, matches), ...findVehicleErrors(row, vehicle)];
  return { client, vehicle, errors: [...row.errors, ...errors] };
}

function reduceInput<Values>(
  input: RecordInput<Values>,
  stored: { id: string } | undefined,
  changedValues: Partial<Values>,
): RecordInput<Values> {
  return stored ? { id: stored.id, isStored: true, values: changedValues } : input;
}

/** Applies the row to the client's draft. Values that an earlier row changed are not repeated. */
function changeClient(draft: ClientDraft, row: ClientFileRow): Partial<ClientValues> {
  const unrepeatedFields = CLIENT_IMPORT_FIELDS.filter((field) => !draft.changedValues[field]);
  const changedValues = selectChangedValues(unrepeatedFields, draft.stored, row.client.values);
  Object.assign(draft.changedValues, changedValues);
  draft.lineNumber ??= row.lineNumber;
  draft.fileId ??= row.client.id;
  return changedValues;
}

function changeVehicle(
  draft: VehicleDraft,
  input: RecordInput<VehicleValues>,
  lineNumber: number,
): void {
  draft.changedValues = selectChangedValues(VEHICLE_IMPORT_FIELDS, draft.stored, input.values);
  draft.keys = getVehicleKeys(getDraftValues<VehicleValues>(draft));
  draft.lineNumber = lineNumber;
  draft.fileId = input.id;
}

function planValidRow(scope: ShopScope, row: ClientFileRow, match: RowMatch): PlannedRow {
  const { lineNumber } = row;
  const client = match.client ?? { id: scope.createId(), changedValues: {}, vehicles: [] };
  const clientChanges = changeClient(client, row);
  const previewRow: PreviewRow = {
    lineNumber,
    status: match.client ? 'update' : 'new',
    label: getDraftValues<ClientValues>(client).name ?? '',
    sublabel: '',
    changes: describeChanges(CLIENT_IMPORT_FIELDS, client.stored, clientChanges),
    errors: [],
  };
  const pendingRow = { ...row, client: reduceInput(row.client, client.stored, clientChanges) };
  if (!row.vehicle) return { previewRow, pendingRow, client };

  const vehicle = match.vehicle ?? {
    id: scope.createId(),
    changedValues: {},
    keys: getVehicleKeys(row.vehicle.values),
  };
  if (!match.vehicle) client.vehicles.push(vehicle);
  changeVehicle(vehicle, row.vehicle, lineNumber);
  const { stored, changedValues } = vehicle;
  return {
    previewRow: {
      ...previewRow,
      status: stored ? 'update' : 'new',
      sublabel: getVehicleTitle(getDraftValues<VehicleValues>(vehicle)),
      changes: [
        ...previewRow.changes,
        ...describeChanges(VEHICLE_IMPORT_FIELDS, stored, changedValues),
      ],
    },
    pendingRow: { ...pendingRow, vehicle: reduceInput(row.vehicle, stored, changedValues) },
    client,
  };
}

function planInvalidRow(row: ClientFileRow, errors: RowError[]): PlannedRow {
  const label = row.client.values.name ?? '';
  const sublabel = getVehicleTitle(row.vehicle?.values ?? {});
  const { lineNumber } = row;
  return { previewRow: { lineNumber, status: 'error', label, sublabel, changes: [], errors } };
}

/** Plans the rows in order, so that a row can add a vehicle to the client of an earlier row. */
export async function planRows(scope: ShopScope, rows: ClientFileRow[]): Promise<PlannedRow[]> {
  const isCandidate = createCandidateFilter(rows.map((row) => row.client));
  const index = await createClientIndex(await loadClientDrafts(scope, isCandidate));
  return drainInBatches(rows, (row) => {
    const match = matchRow(row, index);
    if (match.errors.length > 0) return planInvalidRow(row, match.errors);
    const plannedRow = planValidRow(scope, row, match);
    if (plannedRow.client) index.addDraft(plannedRow.client);
    return plannedRow;
  });
}
