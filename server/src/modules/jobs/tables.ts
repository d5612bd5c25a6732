import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineRecordKeys, defineShopReference, recordColumns } from '../../db/shopTable.ts';
import {
  JOB_STATUSES,
  type JobLine,
  type JobSop,
  type JobStepCheck,
  type JobUsage,
} from '../../domain/jobs.ts';
import { clients } from '../clients/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { memberships } from '../team/tables.ts';
import { vehicles } from '../vehicles/tables.ts';

export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    estimateId: uuid(),
    clientId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    assigneeId: uuid(),
    /** Work that these users did offline is still accepted. */
    formerAssigneeIds: uuid().array().notNull().default([]),
    status: text({ enum: JOB_STATUSES }).notNull(),
    scheduledAt: instant().notNull(),
    startedAt: instant(),
    completedAt: instant(),
    cancelledAt: instant(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    notes: text().notNull(),
    discount: decimal().notNull(),
    taxRate: decimal().notNull(),
    laborRate: decimal(),
    lines: jsonb().$type<JobLine[]>().notNull(),
    sops: jsonb().$type<JobSop[]>().notNull(),
    usages: jsonb().$type<JobUsage[]>().notNull(),
    stepChecks: jsonb().$type<JobStepCheck[]>().notNull().default([]),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineShopReference(table, table.estimateId, estimates),
    defineShopReference(table, table.clientId, clients),
    defineShopReference(table, table.vehicleId, vehicles),
    defineShopReference(table, table.assigneeId, memberships),
    uniqueIndex('estimate_already_accepted').on(table.shopId, table.estimateId),
    index().on(table.shopId, table.clientId),
    index().on(table.shopId, table.vehicleId),
    index().on(table.shopId, table.assigneeId, table.status),
    index().on(table.shopId, table.completedAt),
  ],
);

export type JobRow = typeof jobs.$inferSelect;
