import { drainInBatches } from '../../../batches.ts';
import type { ShopScope } from '../../../context.ts';
import type { Table, TableRow } from '../../../csv/readTable.ts';
import { getLocalDate } from '../../../domain/dates.ts';
import type { ClientImportField, VehicleImportField } from '../../../domain/imports.ts';
import { LIMITS } from '../../../domain/limits.ts';
import type { VehicleSize } from '../../../domain/services.ts';
import { getMaxVehicleYear } from '../../../domain/vehicles.ts';
import { emailInput } from '../../../http/inputSchemas.ts';
import {
  createCellReader,
  createTextParser,
  InvalidCell,
  isExponentNotation,
  type CellParser,
} from '../cellReader.ts';
import type { RowError } from '../schemas.ts';
import type { ClientsFileField, ClientValues, VehicleValues } from './columns.ts';

/** The client or the vehicle of a row. */
export interface RecordInput<Values> {
  /** From the file. An id that the shop does not have only tells the file's records apart. */
  id?: string;
  /** True once the preview has matched `id`: the record must then still exist on confirmation. */
  isStored?: boolean;
  values: Partial<Values>;
}

export interface ClientFileRow {
  lineNumber: number;
  client: RecordInput<ClientValues>;
  vehicle?: RecordInput<VehicleValues>;
  errors: RowError[];
}

interface ShopParsers {
  parseYear: CellParser<number>;
  parseSize: CellParser<string>;
}

const parseName = createTextParser(LIMITS.nameLength);
const parseFreeText = createTextParser(LIMITS.freeTextLength);
const parseAddress = createTextParser(LIMITS.addressLength);
const parsePhoneText = createTextParser(LIMITS.phoneLength);

const parsePhone: CellParser<string> = (text) =>
  isExponentNotation(text) ? new InvalidCell('exponent_notation') : parsePhoneText(text);

const parseEmail: CellParser<string> = (text) =>
  emailInput.safeParse(text).data ?? new InvalidCell('invalid_email');

function createYearParser(maxYear: number): CellParser<number> {
  return (text) => {
    // A spreadsheet's number format can turn 2021 into 2,021 or 2021.00.
    const [, thousands, units] = /^(\d)[,.'’\s]?(\d{3})(?:[.,]0+)?$/.exec(text) ?? [];
    const year = Number(`${thousands}${units}`);
    const isValid = year >= LIMITS.minVehicleYear && year <= maxYear;
    return isValid ? year : new InvalidCell('invalid_year', maxYear);
  };
}

function createSizeParser(sizes: VehicleSize[]): CellParser<string> {
  return (text) => {
    const size =
      sizes.find(({ name }) => name === text) ??
      sizes.find(({ name }) => name.toLowerCase() === text.toLowerCase());
    return size?.id ?? new InvalidCell('unknown_size');
  };
}

function readRow(row: TableRow<ClientsFileField>, parsers: ShopParsers): ClientFileRow {
  const { firstName, lastName, clientId, vehicleId } = row.cells;
  const name = row.cells.name ?? ([firstName, lastName].filter(Boolean).join(' ') || undefined);
  const { readCell, errors } = createCellReader<ClientImportField | VehicleImportField>({
    ...row,
    cells: { ...row.cells, name },
  });
  const clientValues = {
    name: readCell('name', parseName),
    email: readCell('email', parseEmail),
    phone: readCell('phone', parsePhone),
    address: readCell('address', parseAddress),
    preferences: readCell('preferences', parseFreeText),
  };
  const vehicleValues = {
    year: readCell('year', parsers.parseYear),
    make: readCell('make', parseName),
    model: readCell('model', parseName),
    color: readCell('color', parseName),
    plate: readCell('plate', parseName),
    sizeId: readCell('sizeId', parsers.parseSize),
    notes: readCell('notes', parseFreeText),
  };
  const hasVehicle = Object.values(vehicleValues).some((value) => value !== undefined);
  return {
    lineNumber: row.lineNumber,
    client: { id: clientId?.toLowerCase(), values: clientValues },
    vehicle: hasVehicle ? { id: vehicleId?.toLowerCase(), values: vehicleValues } : undefined,
    errors,
  };
}

export function readClientRows(
  { shop, getNow }: ShopScope,
  table: Table<ClientsFileField>,
): Promise<ClientFileRow[]> {
  const parsers = {
    parseYear: createYearParser(getMaxVehicleYear(getLocalDate(getNow(), shop.timeZone))),
    parseSize: createSizeParser(shop.vehicleSizes),
  };
  return drainInBatches(table.rows, (row) => readRow(row, parsers));
}
