import { hasPermission, type Role } from '@domain/permissions';
import type { Schemas } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { StackParams } from '@/navigation/types';
import type { Replica } from '@/sync/replica';

export type Activity = Schemas['Activity'];

export type ActivityLink = {
  [Name in keyof StackParams]: [name: Name, params: StackParams[Name]];
}[
  | 'JobDetail'
  | 'EstimateDetail'
  | 'ClientDetail'
  | 'ProductDetail'
  | 'SopDetail'
  | 'ServiceEdit'
  | 'Team'];

export function getRecordKind({ type }: Activity): string {
  return type.slice(0, type.indexOf('.'));
}

/** A label is blank once the member whom it named has deleted their account. */
export function describeActivity({ type, label }: Activity): string {
  return i18n.t(`activity:events.${type}`, {
    label: label || i18n.t('activity:formerMemberObject'),
  });
}

/** An event without a user is a client's reply, and its label is the client's name. */
export function getActorName({ userId, label }: Activity, members: Replica['members']): string {
  if (!userId) return label;
  return members.get(userId)?.displayName ?? i18n.t('activity:formerMember');
}

/** Returns the screen for the event's record, or null if it is gone or `role` may not open it. */
export function getActivityLink(
  activity: Activity,
  role: Role,
  replica: Replica,
): ActivityLink | null {
  const id = activity.recordId;
  const isListed = (records: ReadonlyMap<string, { archivedAt: string | null }>): boolean =>
    records.get(id)?.archivedAt === null;

  switch (getRecordKind(activity)) {
    // Closed jobs and estimates are not held in memory, so their screens look them up.
    case 'job':
      return hasPermission(role, 'job:manage') || isListed(replica.jobs)
        ? ['JobDetail', { jobId: id }]
        : null;
    case 'estimate':
      return hasPermission(role, 'estimate:manage') && activity.type !== 'estimate.deleted'
        ? ['EstimateDetail', { estimateId: id }]
        : null;
    case 'client':
      return isListed(replica.clients) ? ['ClientDetail', { clientId: id }] : null;
    case 'product':
      return isListed(replica.products) ? ['ProductDetail', { productId: id }] : null;
    case 'sop':
      return isListed(replica.sops) ? ['SopDetail', { sopId: id }] : null;
    case 'service':
      return isListed(replica.services) ? ['ServiceEdit', { serviceId: id }] : null;
    case 'member':
      return ['Team', undefined];
    default:
      return null;
  }
}

/** Puts a heading before each day's events, which are newest first. */
export function groupByDay(
  activities: readonly Activity[],
  format: Formatter,
  now: Date,
): (Activity | { sectionTitle: string })[] {
  const dates = activities.map(({ at }) => format.toLocalDate(at));
  return activities.flatMap((activity, index) =>
    dates[index] === dates[index - 1]
      ? [activity]
      : [{ sectionTitle: format.relativeDay(activity.at, now) }, activity],
  );
}
