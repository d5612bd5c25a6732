import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineRecordKeys, recordColumns } from '../../db/shopTable.ts';
import { ROLES } from '../../domain/permissions.ts';

export const MEMBERSHIP_STATUSES = ['invited', 'active'] as const;

/** `id` is the user's id. A removed member is archived, so that history keeps its author. */
export const memberships = pgTable(
  'memberships',
  {
    ...recordColumns,
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
  },
  (table) => [...defineRecordKeys(table), index().on(table.id)],
);
