import { hash, verify } from '@node-rs/argon2';
import type { Dependencies, UserContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { Problem } from '../../http/problem.ts';
import { enforceRateLimit, resetRateLimit } from '../../http/rateLimit.ts';
import { consumeCode } from './codes.ts';
import { PASSWORD_ATTEMPTS_PER_EMAIL } from './rateLimits.ts';
import type { PasswordChange } from './schemas.ts';
import { endOtherSessions } from './sessions.ts';
import type { UserRow } from './tables.ts';
import { findUserByEmail, getUser, updateUser } from './users.ts';

/** Returns the user whose `email` and `password` these are, or throws a 400 problem. */
export async function verifyPassword(
  dependencies: Dependencies,
  email: string,
  password: string,
): Promise<UserRow> {
  await enforceRateLimit(dependencies, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const user = await findUserByEmail(dependencies, email);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new Problem(400, 'password_incorrect', 'email and password match no account.');
  }
  await resetRateLimit(dependencies, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  return user;
}

/** Stores `password` as an argon2id hash and ends the sessions other than `keptTokenHash`. */
export async function storePassword(
  dependencies: Dependencies,
  user: UserRow,
  password: string,
  keptTokenHash?: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await runTransaction(dependencies, async (db) => {
    await updateUser({ ...dependencies, db }, user.id, { passwordHash });
    // Adding a first password replaces no secret, so the user's other phones stay signed in.
    if (user.passwordHash) await endOtherSessions({ ...dependencies, db }, user.id, keptTokenHash);
  });
  await resetRateLimit(dependencies, PASSWORD_ATTEMPTS_PER_EMAIL, user.email);
}

export async function changePassword(context: UserContext, change: PasswordChange): Promise<void> {
  const user = await getUser(context, context.userId);
  if (user.passwordHash) {
    if (change.code) await consumeCode(context, user.email, change.code);
    else if (change.currentPassword)
      await verifyPassword(context, user.email, change.currentPassword);
    else throw new Problem(403, 'verification_required', 'currentPassword or code is required.');
  }
  await storePassword(context, user, change.password, context.tokenHash);
}
