import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../context.ts';
import { createNotFoundProblem } from '../../db/records.ts';
import { getDefaultDisplayName } from './defaultNames.ts';
import { users, type UserRow } from './tables.ts';

export async function findUserByEmail(
  { db }: Dependencies,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function getUser({ db }: Dependencies, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw createNotFoundProblem(users, userId);
  return user;
}

export async function updateUser(
  { db }: Dependencies,
  userId: string,
  values: Partial<UserRow>,
): Promise<void> {
  await db.update(users).set(values).where(eq(users.id, userId));
}

/** Returns the user with `email`, inserted as a placeholder if new, and locks the row. */
export async function upsertUser(dependencies: Dependencies, email: string): Promise<UserRow> {
  const [user] = await dependencies.db
    .insert(users)
    .values({
      id: dependencies.createId(),
      email,
      displayName: getDefaultDisplayName(email),
      isPlaceholder: true,
      createdAt: dependencies.getNow().toISOString(),
    })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row.');
  return user;
}
