import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique('email_taken'),
  displayName: text().notNull(),
  passwordHash: text(),
  isClubMember: boolean().notNull().default(false),
  hasReceivedClubShop: boolean().notNull().default(false),
  /** True for an invited address that has never signed in. */
  isPlaceholder: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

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

/** One row per address. It outlives its code, because `failureTimes` spans several codes. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  /** Null once the code is used. */
  codeHash: text(),
  expiresAt: instant().notNull(),
  /** The start of the resend cooldown, or null without one. */
  sentAt: instant(),
  attemptCount: integer().notNull().default(0),
  failureTimes: jsonb().$type<string[]>().notNull().default([]),
});

export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** The partner club's member list, which the operator imports. */
export const clubMembers = pgTable('club_members', { email: text().primaryKey() });

/** The store of rate-limiter-flexible, which fixes the columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
