import type { Write } from '../../context.ts';
import type { ActivityType } from '../../domain/activity.ts';
import { activities } from './tables.ts';

export interface ActivityEvent {
  type: ActivityType;
  recordId: string;
  label: string;
  clientId?: string;
}

export async function recordActivity(write: Write, event: ActivityEvent): Promise<void> {
  const { db, shop, userId, editedAt, createId } = write;
  await db
    .insert(activities)
    .values({ ...event, id: createId(), shopId: shop.id, userId, at: editedAt });
}
