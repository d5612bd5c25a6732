import type { Request } from 'express';
import { z } from 'zod';
import type { PublicContext, ShopContext, UserContext } from '../context.ts';
import { findSession, type Session } from '../modules/auth/sessions.ts';
import { idInput, instantInput } from './inputSchemas.ts';
import { parseInput } from './parseInput.ts';
import { Problem } from './problem.ts';

export const shopHeadersSchema = z.object({
  'x-shop-id': idInput.optional().describe('Optional for a user with one membership.'),
  'idempotency-key': z
    .string()
    .min(1)
    .max(128)
    .optional()
    .describe('A write applies once per key.'),
  'x-edited-at': instantInput.optional().describe('When the user made the edit.'),
});

async function getSession(context: PublicContext, request: Request): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token ? await findSession(context, token) : null;
  if (!session)
    throw new Problem(401, 'unauthenticated', 'The bearer token is missing or expired.');
  return session;
}

export async function authenticateUser(
  context: PublicContext,
  request: Request,
): Promise<UserContext> {
  const { userId, tokenHash } = await getSession(context, request);
  return { userId, tokenHash, ...context };
}

function selectMembership(session: Session, shopId?: string): Session['memberships'][number] {
  const openMemberships = session.memberships.filter(({ shop }) => !shop.deletionRequestedAt);
  if (!shopId && openMemberships.length > 1) {
    throw new Problem(400, 'shop_required', 'X-Shop-Id is required with several memberships.');
  }
  const membership = shopId
    ? session.memberships.find(({ shop }) => shop.id === shopId)
    : (openMemberships[0] ?? session.memberships[0]);
  if (!membership) {
    throw new Problem(403, 'membership_required', 'The user is not an active member of the shop.');
  }
  if (membership.shop.deletionRequestedAt) {
    throw new Problem(403, 'shop_closed', `Shop ${membership.shop.id} is marked for deletion.`);
  }
  return membership;
}

export async function authenticateMember(
  context: PublicContext,
  request: Request,
): Promise<ShopContext> {
  const session = await getSession(context, request);
  const headers = parseInput(shopHeadersSchema, request.headers);
  const { shop, role } = selectMembership(session, headers['x-shop-id']);
  const now = context.getNow().toISOString();
  const claimedEditedAt = headers['x-edited-at'] ?? now;
  return {
    userId: session.userId,
    tokenHash: session.tokenHash,
    shop,
    role,
    editedAt: claimedEditedAt < now ? claimedEditedAt : now,
    idempotencyKey: headers['idempotency-key'] ?? null,
    // Last, because V8 builds a new hidden class each time that keys are added after a spread.
    ...context,
  };
}
