import type { Write } from '../../context.ts';
import { insertRow } from '../../db/records.ts';
import type { ActivityType } from '../../domain/activity.ts';
import { activities } from './tables.ts';

export interface ActivityEvent {
  type: ActivityType;
  recordId: string;
  label: string;
  clientId?: string;
}

export async function recordActivity(write: Write, event: ActivityEvent): Promise<void> {
  const { userId, editedAt, createId } = write;
  await insertRow(write, activities, { ...event, id: createId(), userId, at: editedAt });
}
