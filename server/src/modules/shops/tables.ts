import { bigint, boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import type { FieldEditTimes } from '../../db/fieldEdits.ts';
import { DEFAULT_VEHICLE_SIZES, type VehicleSize } from '../../domain/services.ts';
import { UNIT_SYSTEMS } from '../../domain/units.ts';
import { users } from '../auth/tables.ts';

export const shops = pgTable('shops', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  /** True while a club member's shop has the name derived from their email domain. */
  needsNameReview: boolean().notNull().default(false),
  currency: text().notNull(),
  unitSystem: text({ enum: UNIT_SYSTEMS }).notNull(),
  timeZone: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  email: text(),
  phone: text(),
  address: text(),
  taxRate: decimal().notNull().default('0'),
  laborRate: decimal(),
  vehicleSizes: jsonb().$type<VehicleSize[]>().notNull().default(DEFAULT_VEHICLE_SIZES),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
  fieldEditedAt: jsonb().$type<FieldEditTimes>().notNull().default({}),
  /** Incremented by every write in the shop. */
  changeSeq: bigint({ mode: 'number' }).notNull().default(0),
  /** The `changeSeq` of the last write to the shop's own settings. */
  settingsSeq: bigint({ mode: 'number' }).notNull().default(0),
  /** Replaced after a database restore, so that phones pull from zero. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

export type ShopRow = typeof shops.$inferSelect;
