import { eq, sql } from 'drizzle-orm';
import type { ShopScope } from '../context.ts';
import { shops, type ShopRow } from '../modules/shops/tables.ts';
import { createNotFoundProblem } from './records.ts';
import { getStatement } from './statements.ts';

/** Locks the shop's row by incrementing its `changeSeq`, and returns the row as it then is. */
export async function lockShop({ db, shop }: ShopScope): Promise<ShopRow> {
  const statement = getStatement(db, 'increment change sequence', () =>
    db
      .update(shops)
      .set({ changeSeq: sql`${shops.changeSeq} + 1` })
      .where(eq(shops.id, sql.placeholder('id')))
      .returning({ changeSeq: shops.changeSeq }),
  );
  const [locked] = await statement.execute({ id: shop.id });
  // `shop` is still current unless another write came after it was read.
  if (locked?.changeSeq === shop.changeSeq + 1) return { ...shop, ...locked };
  const [currentShop] = await db.select().from(shops).where(eq(shops.id, shop.id));
  if (!currentShop) throw createNotFoundProblem(shops, shop.id);
  return currentShop;
}
