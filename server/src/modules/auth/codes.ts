import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Dependencies, PublicContext } from '../../context.ts';
import type { Database } from '../../db/client.ts';
import { runTransaction } from '../../db/transaction.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import {
  CODE_ATTEMPT_LIMIT,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
  DAILY_CODE_FAILURE_LIMIT,
} from '../../domain/signIn.ts';
import { Problem } from '../../http/problem.ts';
import { enforceRateLimit, resetRateLimit } from '../../http/rateLimit.ts';
import { renderCodeEmail } from './emails.ts';
import { createKeyedHash } from './keyedHash.ts';
import { CODE_REQUESTS_PER_EMAIL, CODE_REQUESTS_PER_IP } from './rateLimits.ts';
import { signInCodes, type SignInCodeRow } from './tables.ts';

export const CODE_FAILURE_WINDOW_MS = MILLISECONDS_PER_DAY;

async function lockCodeRow(db: Database, emailHash: string): Promise<SignInCodeRow | undefined> {
  const [row] = await db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash))
    .for('update');
  return row;
}

async function updateCodeRow(
  db: Database,
  emailHash: string,
  values: Partial<SignInCodeRow>,
): Promise<void> {
  await db.update(signInCodes).set(values).where(eq(signInCodes.emailHash, emailHash));
}

function getSecondsUntil(startTime: string, durationMs: number, now: Date): number {
  return Math.ceil((Date.parse(startTime) + durationMs - now.getTime()) / 1000);
}

function assertNotSuspended(failureTimes: string[], now: Date): void {
  const oldestCountedFailure = failureTimes.at(-DAILY_CODE_FAILURE_LIMIT);
  if (!oldestCountedFailure) return;
  const retryAfterSeconds = getSecondsUntil(oldestCountedFailure, CODE_FAILURE_WINDOW_MS, now);
  if (retryAfterSeconds <= 0) return;
  const detail = `The address had ${DAILY_CODE_FAILURE_LIMIT} wrong codes in 24 hours.`;
  throw new Problem(429, 'code_sign_in_suspended', detail, { retryAfterSeconds });
}

async function startCooldown(dependencies: Dependencies, emailHash: string): Promise<void> {
  const now = dependencies.getNow();
  await runTransaction(dependencies, async (db) => {
    await db
      .insert(signInCodes)
      .values({ emailHash, expiresAt: now.toISOString() })
      .onConflictDoNothing();
    const row = await lockCodeRow(db, emailHash);
    assertNotSuspended(row?.failureTimes ?? [], now);
    const retryAfterSeconds = row?.sentAt
      ? getSecondsUntil(row.sentAt, CODE_RESEND_SECONDS * 1000, now)
      : 0;
    if (retryAfterSeconds > 0) {
      const detail = `A code was sent less than ${CODE_RESEND_SECONDS} seconds ago.`;
      throw new Problem(429, 'resend_too_soon', detail, { retryAfterSeconds });
    }
    await updateCodeRow(db, emailHash, { sentAt: now.toISOString() });
  });
}

/** Emails a new code. If the send fails, the previous code stays valid and no cooldown starts. */
export async function sendCode(context: PublicContext, email: string): Promise<void> {
  const { config, db, mailer, getNow } = context;
  const emailHash = createKeyedHash(config, email);
  await enforceRateLimit(context, CODE_REQUESTS_PER_IP, context.ipAddress);
  await startCooldown(context, emailHash);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await enforceRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
    await mailer.sendEmail(renderCodeEmail(email, code));
  } catch (error) {
    await updateCodeRow(db, emailHash, { sentAt: null });
    throw error;
  }
  await updateCodeRow(db, emailHash, {
    codeHash: createKeyedHash(config, `${email}:${code}`),
    expiresAt: new Date(getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000).toISOString(),
    attemptCount: 0,
  });
}

/** Uses up the code that was sent to `email`, or throws the problem that says why `code` fails. */
export async function consumeCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const { config } = dependencies;
  const emailHash = createKeyedHash(config, email);
  const now = dependencies.getNow();
  // A wrong code returns its problem, because throwing it would roll back the counted attempt.
  const problem = await runTransaction(dependencies, async (db) => {
    const row = await lockCodeRow(db, emailHash);
    assertNotSuspended(row?.failureTimes ?? [], now);
    if (!row?.codeHash || row.expiresAt <= now.toISOString()) {
      throw new Problem(400, 'code_expired', 'The address has no unexpired, unused code.');
    }
    if (row.attemptCount >= CODE_ATTEMPT_LIMIT) {
      const detail = `The code had ${CODE_ATTEMPT_LIMIT} wrong attempts.`;
      throw new Problem(400, 'code_attempts_exhausted', detail, { remainingAttempts: 0 });
    }
    if (row.codeHash === createKeyedHash(config, `${email}:${code}`)) {
      await updateCodeRow(db, emailHash, { codeHash: null, sentAt: null });
      return null;
    }
    const attemptCount = row.attemptCount + 1;
    const failureTimes = [...row.failureTimes, now.toISOString()].slice(-DAILY_CODE_FAILURE_LIMIT);
    await updateCodeRow(db, emailHash, { attemptCount, failureTimes });
    return new Problem(400, 'code_incorrect', 'code does not match the one that was sent.', {
      remainingAttempts: CODE_ATTEMPT_LIMIT - attemptCount,
    });
  });
  if (problem) throw problem;
  await resetRateLimit(dependencies, CODE_REQUESTS_PER_EMAIL, email);
}
