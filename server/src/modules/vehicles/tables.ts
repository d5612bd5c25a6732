import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineRecordKeys, defineShopReference, recordColumns } from '../../db/shopTable.ts';
import { clients } from '../clients/tables.ts';

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns,
    clientId: uuid().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer(),
    color: text(),
    plate: text(),
    /** One of the shop's `vehicleSizes`. */
    sizeId: text(),
    notes: text().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineShopReference(table, table.clientId, clients),
    index().on(table.shopId, table.clientId),
  ],
);

export type VehicleRow = typeof vehicles.$inferSelect;
