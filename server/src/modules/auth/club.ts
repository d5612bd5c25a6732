import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../context.ts';
import type { Database } from '../../db/client.ts';
import { emailInput } from '../../http/inputSchemas.ts';
import { getAccount } from '../account/service.ts';
import { regionSchema } from '../shops/schemas.ts';
import { createShop } from '../shops/service.ts';
import { getDefaultShopName } from './defaultNames.ts';
import type { PhoneRegion } from './schemas.ts';
import { clubMembers, type UserRow } from './tables.ts';
import { updateUser } from './users.ts';

const regionWithDefaultsSchema = z.object({
  timeZone: regionSchema.shape.timeZone.catch('UTC'),
  currency: regionSchema.shape.currency.catch('USD'),
  unitSystem: regionSchema.shape.unitSystem.catch('oz'),
});

/** Gives a club member a shop, once, unless they already belong or are invited to one. */
export async function provisionClubMember(
  dependencies: Dependencies,
  user: UserRow,
  phoneRegion?: PhoneRegion,
): Promise<void> {
  const matchCount = await dependencies.db.$count(clubMembers, eq(clubMembers.email, user.email));
  if (matchCount === 0) return;
  await updateUser(dependencies, user.id, { isClubMember: true });

  const { memberships, closedShops } = await getAccount(dependencies, user.id);
  if (user.hasReceivedClubShop || memberships.length > 0 || closedShops.length > 0) return;
  const region = regionWithDefaultsSchema.parse(phoneRegion ?? {});
  const name = getDefaultShopName(user.email);
  await createShop(dependencies, user.id, { ...region, name, needsNameReview: true });
  await updateUser(dependencies, user.id, { hasReceivedClubShop: true });
}

/** Adds the addresses in the `email` column of `csv`. One invalid address adds none. */
export async function importClubMembers(
  db: Database,
  csv: Buffer,
): Promise<{ addedCount: number; rowCount: number }> {
  const rows = parse<{ email?: string }>(csv, {
    bom: true,
    skip_empty_lines: true,
    columns: (header: string[]) => header.map((name) => name.trim().toLowerCase()),
  });
  const emails = rows.map((row, rowIndex) => {
    const result = emailInput.safeParse(row.email);
    if (result.success) return result.data;
    throw new Error(`Row ${rowIndex + 2} has no valid address in a column named "email".`);
  });
  const addedRows = await db
    .insert(clubMembers)
    .select(sql`select unnest(${sql.param(emails)}::text[])`)
    .onConflictDoNothing()
    .returning();
  return { addedCount: addedRows.length, rowCount: rows.length };
}
