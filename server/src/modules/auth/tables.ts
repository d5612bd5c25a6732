import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique('email_taken'),
  displayName: text().notNull(),
  passwordHash: text(),
  isClubMember: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
