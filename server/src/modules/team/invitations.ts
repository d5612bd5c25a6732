import { and, eq, isNull } from 'drizzle-orm';
import type { ShopContext, ShopScope, UserContext } from '../../context.ts';
import { createNotFoundProblem, insertRecord, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { Problem } from '../../http/problem.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { Account } from '../account/schemas.ts';
import { getAccount } from '../account/service.ts';
import { recordActivity } from '../activity/service.ts';
import { findUserByEmail, getUser, upsertUser } from '../auth/users.ts';
import { createShopScope } from '../shops/service.ts';
import { shops } from '../shops/tables.ts';
import { assertCanManageRole, getCurrentMember } from './access.ts';
import { renderInvitationEmail } from './emails.ts';
import { getMember, loadMembers } from './loadMembers.ts';
import type { Member, NewInvitation } from './schemas.ts';
import { memberships } from './tables.ts';

const INVITATIONS_PER_USER: RateLimit = {
  name: 'invitations_per_user',
  requestCount: 50,
  durationSeconds: 86_400,
};

/** Returns the membership that the address has or once had. Throws if it cannot be re-invited. */
async function findInvitableMember(
  context: ShopContext,
  email: string,
): Promise<Member | undefined> {
  const user = await findUserByEmail(context, email);
  const [member] = await loadMembers(context, user ? [user.id] : []);
  if (!member || member.archivedAt) return member;
  if (member.status === 'active') {
    throw new Problem(409, 'already_member', `User ${member.id} is already a member of the shop.`);
  }
  assertCanManageRole(context.role, member.role);
  return member;
}

/** Emails an invitation and then saves it. Inviting an invited address again resends it. */
export async function inviteMember(context: ShopContext, input: NewInvitation): Promise<Member> {
  const { email, role } = input;
  assertCanManageRole(context.role, role);
  await findInvitableMember(context, email);
  await enforceRateLimit(context, INVITATIONS_PER_USER, context.userId);
  const inviter = await getUser(context, context.userId);
  await context.mailer.sendEmail(
    renderInvitationEmail(input, context.shop.name, inviter.displayName),
  );

  const { id } = await upsertUser(context, email);
  await writeShop(context, async (write) => {
    const member = await findInvitableMember(write, email);
    const values = { role, status: 'invited' as const, archivedAt: null };
    if (member) await updateRecord(write, memberships, id, values);
    else await insertRecord(write, memberships, { id, ...values });
    await recordActivity(write, { type: 'member.invited', recordId: id, label: email });
    return id;
  });
  return getMember(context, id);
}

/** Returns the scope of an open shop in which the user is invited or active, else throws a 404. */
export async function getOwnShopScope(context: UserContext, shopId: string): Promise<ShopScope> {
  const [row] = await context.db
    .select({ shop: shops })
    .from(shops)
    .innerJoin(memberships, eq(memberships.shopId, shops.id))
    .where(
      and(
        eq(shops.id, shopId),
        isNull(shops.deletionRequestedAt),
        eq(memberships.id, context.userId),
        isNull(memberships.archivedAt),
      ),
    );
  if (!row) throw createNotFoundProblem(shops, shopId);
  return createShopScope(context, row.shop, context.userId);
}

export async function joinShop(context: UserContext, shopId: string): Promise<Account> {
  const { userId } = context;
  const { displayName } = await getUser(context, userId);
  await writeShop(await getOwnShopScope(context, shopId), async (write) => {
    const member = await getCurrentMember(write, userId);
    if (member.status === 'active') return userId;
    await updateRecord(write, memberships, userId, { status: 'active' });
    await recordActivity(write, { type: 'member.joined', recordId: userId, label: displayName });
    return userId;
  });
  return getAccount(context, userId);
}
