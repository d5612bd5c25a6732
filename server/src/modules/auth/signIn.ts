import type { PublicContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { enforceRateLimit } from '../../http/rateLimit.ts';
import { getAccount } from '../account/service.ts';
import { provisionClubMember } from './club.ts';
import { consumeCode } from './codes.ts';
import { storePassword, verifyPassword } from './passwords.ts';
import { METHOD_LOOKUPS_PER_IP, SIGN_IN_ATTEMPTS_PER_IP } from './rateLimits.ts';
import type { CodeSignIn, PasswordSignIn, PhoneRegion, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';
import { findUserByEmail, updateUser, upsertUser } from './users.ts';

function startSession(
  context: PublicContext,
  email: string,
  region?: PhoneRegion,
): Promise<SignInResult> {
  return runTransaction(context, async (db) => {
    const transaction = { ...context, db };
    const user = await upsertUser(transaction, email);
    await updateUser(transaction, user.id, { isPlaceholder: false });
    await provisionClubMember(transaction, user, region);
    const token = await createSession(transaction, user.id);
    return { token, ...(await getAccount(transaction, user.id)) };
  });
}

export async function signInWithCode(
  context: PublicContext,
  { email, code, newPassword, region }: CodeSignIn,
): Promise<SignInResult> {
  await enforceRateLimit(context, SIGN_IN_ATTEMPTS_PER_IP, context.ipAddress);
  await consumeCode(context, email, code);
  if (newPassword) await storePassword(context, await upsertUser(context, email), newPassword);
  return startSession(context, email, region);
}

export async function signInWithPassword(
  context: PublicContext,
  { email, password, region }: PasswordSignIn,
): Promise<SignInResult> {
  await enforceRateLimit(context, SIGN_IN_ATTEMPTS_PER_IP, context.ipAddress);
  await verifyPassword(context, email, password);
  return startSession(context, email, region);
}

/** Answers alike for an unknown address and for a user without a password. */
export async function getSignInMethods(
  context: PublicContext,
  email: string,
): Promise<{ hasPassword: boolean }> {
  await enforceRateLimit(context, METHOD_LOOKUPS_PER_IP, context.ipAddress);
  const user = await findUserByEmail(context, email);
  return { hasPassword: Boolean(user?.passwordHash) };
}
