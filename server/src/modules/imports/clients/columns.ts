import type { Headings } from '../../../csv/findHeader.ts';
import type { TableFormat } from '../../../csv/readTable.ts';
import type { ClientImportField, VehicleImportField } from '../../../domain/imports.ts';
import type { ClientRow } from '../../clients/tables.ts';
import type { VehicleRow } from '../../vehicles/tables.ts';

export type ClientValues = Pick<ClientRow, ClientImportField>;
export type VehicleValues = Pick<VehicleRow, VehicleImportField>;

export type ExportedField = ClientImportField | VehicleImportField | 'clientId' | 'vehicleId';
export type ClientsFileField = ExportedField | 'firstName' | 'lastName';

export const EXPORTED_FIELDS: Headings<ExportedField> = [
  {
    field: 'name',
    heading: 'name',
    synonyms: ['client name', 'customer name', 'full name', 'client', 'customer'],
  },
  { field: 'email', heading: 'email', synonyms: ['email address'] },
  {
    field: 'phone',
    heading: 'phone',
    synonyms: ['phone number', 'mobile', 'mobile phone', 'cell', 'telephone'],
  },
  { field: 'address', heading: 'address', synonyms: [] },
  { field: 'preferences', heading: 'preferences', synonyms: ['client notes', 'notes'] },
  { field: 'year', heading: 'vehicle_year', synonyms: ['year'] },
  { field: 'make', heading: 'vehicle_make', synonyms: ['make'] },
  { field: 'model', heading: 'vehicle_model', synonyms: ['model'] },
  { field: 'color', heading: 'vehicle_color', synonyms: ['color', 'colour', 'vehicle colour'] },
  {
    field: 'plate',
    heading: 'vehicle_plate',
    synonyms: ['plate', 'license plate', 'licence plate', 'registration'],
  },
  { field: 'sizeId', heading: 'vehicle_size', synonyms: ['size'] },
  { field: 'notes', heading: 'vehicle_notes', synonyms: [] },
  { field: 'clientId', heading: 'client_id', synonyms: [] },
  { field: 'vehicleId', heading: 'vehicle_id', synonyms: [] },
];

export const clientsFormat: TableFormat<ClientsFileField> = {
  keyFields: ['name', 'firstName', 'lastName', 'email', 'clientId'],
  fields: [
    ...EXPORTED_FIELDS,
    { field: 'firstName', heading: 'first_name', synonyms: ['given name'] },
    { field: 'lastName', heading: 'last_name', synonyms: ['family name', 'surname'] },
  ],
};
