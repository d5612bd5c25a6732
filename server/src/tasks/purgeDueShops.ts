import { lte } from 'drizzle-orm';
import type { Dependencies } from '../context.ts';
import { describeError } from '../logging.ts';
import { getPurgeCutoff, purgeShop } from '../modules/deletion/shopDeletion.ts';
import { shops } from '../modules/shops/tables.ts';

/** Purges each shop that is due. One that fails is logged and left for the next run. */
export async function purgeDueShops(dependencies: Dependencies): Promise<void> {
  const { db, logger } = dependencies;
  const dueShops = await db
    .select({ shopId: shops.id })
    .from(shops)
    .where(lte(shops.deletionRequestedAt, getPurgeCutoff(dependencies)));
  for (const { shopId } of dueShops) {
    try {
      await purgeShop(dependencies, shopId);
      logger.info({ shopId }, 'shop purged');
    } catch (error) {
      logger.error({ shopId, error: describeError(error) }, 'shop purge failed');
    }
  }
}
