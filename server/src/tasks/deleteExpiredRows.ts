import { and, eq, isNull, lt, notExists, or } from 'drizzle-orm';
import type { Dependencies } from '../context.ts';
import { MILLISECONDS_PER_DAY } from '../domain/dates.ts';
import { CODE_FAILURE_WINDOW_MS } from '../modules/auth/codes.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../modules/auth/sessions.ts';
import { rateLimits, sessions, signInCodes, users } from '../modules/auth/tables.ts';
import { importPreviews } from '../modules/imports/tables.ts';
import { memberships } from '../modules/team/tables.ts';

/** Covers the moment between inserting a placeholder user and saving their invitation. */
const PLACEHOLDER_MIN_AGE_MS = 3_600_000;

const IMPORT_PREVIEW_LIFETIME_MS = MILLISECONDS_PER_DAY;

export async function deleteExpiredRows({ db, getNow }: Dependencies): Promise<void> {
  const nowMs = getNow().getTime();
  const getCutoff = (ageMs: number): string => new Date(nowMs - ageMs).toISOString();

  await db.delete(sessions).where(lt(sessions.lastUsedAt, getCutoff(SESSION_IDLE_TIMEOUT_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, nowMs));
  await db
    .delete(importPreviews)
    .where(lt(importPreviews.createdAt, getCutoff(IMPORT_PREVIEW_LIFETIME_MS)));

  // Wrong codes count only before `expiresAt`, so such a row's failures have all lapsed too.
  const codeCutoff = getCutoff(CODE_FAILURE_WINDOW_MS);
  const hasNoCooldown = or(isNull(signInCodes.sentAt), lt(signInCodes.sentAt, codeCutoff));
  await db.delete(signInCodes).where(and(lt(signInCodes.expiresAt, codeCutoff), hasNoCooldown));

  const openInvitations = db
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, users.id), isNull(memberships.archivedAt)));
  await db
    .delete(users)
    .where(
      and(
        eq(users.isPlaceholder, true),
        lt(users.createdAt, getCutoff(PLACEHOLDER_MIN_AGE_MS)),
        notExists(openInvitations),
      ),
    );
}
