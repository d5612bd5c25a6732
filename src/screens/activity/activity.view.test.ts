import { buildMember, buildProduct, SHOP_ID, USER_ID } from '@test/records';
import { createFormatter } from '@/i18n/formatter';
import { EMPTY_REPLICA, mergeChanges } from '@/sync/replica';
import {
  describeActivity,
  getActivityLink,
  getActorName,
  groupByDay,
  type Activity,
} from './activity.view';

function buildActivity(fields: Partial<Activity>): Activity {
  const at = '2030-06-03T15:00:00.000Z';
  return {
    id: 'event',
    shopId: SHOP_ID,
    userId: USER_ID,
    type: 'job.completed',
    recordId: 'job',
    label: 'Casey',
    at,
    ...fields,
  };
}

it("groups events by their day in the shop's time zone", () => {
  const format = createFormatter({
    locale: 'en-US',
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'America/Chicago',
    uses24HourClock: false,
  });
  const activities = ['15:00', '05:00', '04:59'].map((time) =>
    buildActivity({ id: time, at: `2030-06-03T${time}:00.000Z` }),
  );

  const entries = groupByDay(activities, format, new Date('2030-06-03T16:00:00Z'));

  expect(entries.map((entry) => ('id' in entry ? entry.id : entry.sectionTitle))).toEqual([
    'Today',
    '15:00',
    '05:00',
    'Yesterday',
    '04:59',
  ]);
});

it('names no one in an event about a deleted account', () => {
  expect(describeActivity(buildActivity({ type: 'member.invited', label: '' }))).toBe(
    'invited a former member',
  );
});

it('shows a deleted account as an anonymous author', () => {
  const { members } = mergeChanges(EMPTY_REPLICA, {
    members: [buildMember({ id: USER_ID, displayName: null })],
  });

  expect(getActorName(buildActivity({}), members)).toBe('Former member');
});

it('links an owner to a job that is not in memory', () => {
  expect(getActivityLink(buildActivity({}), 'owner', EMPTY_REPLICA)).toEqual([
    'JobDetail',
    { jobId: 'job' },
  ]);
});

it.each(['job.completed', 'estimate.sent', 'client.created'] as const)(
  'gives a detailer no link from %s to a record that is not theirs',
  (type) => {
    expect(getActivityLink(buildActivity({ type }), 'detailer', EMPTY_REPLICA)).toBe(null);
  },
);

it('gives no link to a deleted product', () => {
  const product = buildProduct({ archivedAt: '2030-06-03T15:00:00.000Z' });
  const replica = mergeChanges(EMPTY_REPLICA, { products: [product] });
  const activity = buildActivity({ type: 'product.created', recordId: product.id });

  expect(getActivityLink(activity, 'owner', replica)).toBe(null);
});
