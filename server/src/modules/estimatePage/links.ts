import { eq } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Dependencies, ShopScope } from '../../context.ts';
import { insertRow } from '../../db/records.ts';
import type { EstimateRow } from '../estimates/tables.ts';
import { estimateLinks, type EstimateLinkRow } from './tables.ts';

export const ESTIMATE_PAGE_PATH = '/estimate';

const TOKEN_BYTES = 24;

/** Returns a new URL of the client's page for the current revision of `estimate`. */
export async function createEstimateLink(scope: ShopScope, estimate: EstimateRow): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  await insertRow(scope, estimateLinks, {
    id: scope.createId(),
    tokenHash: hash('sha256', token),
    estimateId: estimate.id,
    revision: estimate.revision,
  });
  return `${scope.config.PUBLIC_URL}${ESTIMATE_PAGE_PATH}/${token}`;
}

export async function findEstimateLink(
  { db }: Dependencies,
  token: string,
): Promise<EstimateLinkRow | undefined> {
  const [link] = await db
    .select()
    .from(estimateLinks)
    .where(eq(estimateLinks.tokenHash, hash('sha256', token)));
  return link;
}
