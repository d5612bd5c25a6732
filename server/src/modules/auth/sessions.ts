import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Dependencies } from '../../context.ts';
import { getStatement } from '../../db/statements.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import type { Role } from '../../domain/permissions.ts';
import { shops, type ShopRow } from '../shops/tables.ts';
import { memberships } from '../team/tables.ts';
import { sessions } from './tables.ts';

export const SESSION_IDLE_TIMEOUT_MS = 60 * MILLISECONDS_PER_DAY;

export interface Session {
  userId: string;
  tokenHash: string;
  /** The user's active memberships. */
  memberships: { shop: ShopRow; role: Role }[];
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Starts a session for `userId` and returns its token. Only the token's hash is stored. */
export async function createSession({ db, getNow }: Dependencies, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: getNow().toISOString() });
  return token;
}

const isActiveMembership = and(
  eq(memberships.id, sessions.userId),
  eq(memberships.status, 'active'),
  isNull(memberships.archivedAt),
);

/** Returns the session of `token`, or null when it is unknown or has been idle too long. */
export async function findSession(
  { db, getNow }: Dependencies,
  token: string,
): Promise<Session | null> {
  const statement = getStatement(db, 'select session', () =>
    db
      .select({
        userId: sessions.userId,
        lastUsedAt: sessions.lastUsedAt,
        role: memberships.role,
        shop: shops,
      })
      .from(sessions)
      .leftJoin(memberships, isActiveMembership)
      .leftJoin(shops, eq(shops.id, memberships.shopId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
  );
  const tokenHash = hashToken(token);
  const rows = await statement.execute({ tokenHash });
  const [session] = rows;
  if (!session) return null;

  const now = getNow();
  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs > MILLISECONDS_PER_DAY) {
    await db
      .update(sessions)
      .set({ lastUsedAt: now.toISOString() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return {
    userId: session.userId,
    tokenHash,
    memberships: rows.flatMap(({ shop, role }) => (shop && role ? { shop, role } : [])),
  };
}

export async function endSession({ db }: Dependencies, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Ends every session of `userId` except the one with `keptTokenHash`. */
export async function endOtherSessions(
  { db }: Dependencies,
  userId: string,
  keptTokenHash?: string,
): Promise<void> {
  const isOther = keptTokenHash ? ne(sessions.tokenHash, keptTokenHash) : undefined;
  await db.delete(sessions).where(and(eq(sessions.userId, userId), isOther));
}
