import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, shopColumns } from '../../db/shopTable.ts';
import { ACTIVITY_TYPES } from '../../domain/activity.ts';

/** Detailers read every event, so an event never holds an amount of money. */
export const activities = pgTable(
  'activities',
  {
    ...shopColumns,
    userId: uuid(),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    recordId: uuid().notNull(),
    /** The record's name at the time: for an estimate or a job, its client's name. */
    label: text().notNull(),
    /** The client whom `label` names, so that erasing the client can clear it. */
    clientId: uuid(),
    at: instant().notNull(),
  },
  (table) => [defineShopKey(table), index().on(table.shopId, table.at, table.id)],
);
