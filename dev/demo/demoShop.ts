import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Member } from '../api/accounts.ts';
import type { ApiClient } from '../api/apiClient.ts';

/** The test logins. They have no password: their codes arrive in the local inbox. */
export const demoEmails = {
  owner: 'owner@shine-works.example',
  manager: 'manager@shine-works.example',
  detailer: 'detailer@shine-works.example',
  /** A club member who has never signed in. */
  club: 'club@mirror-finish.example',
};

/** What each file in steps/ receives. */
export interface DemoShop {
  owner: Member;
  manager: Member;
  detailer: Member;
  databaseUrl: string;
}

/** Returns the instant at `hour` in the shop's time zone, `dayOffset` days from today. */
export function getShopTime(
  { owner }: Pick<DemoShop, 'owner'>,
  dayOffset: number,
  hour: number,
): Date {
  const day = addDays(TZDate.tz(owner.shop.timeZone), dayOffset);
  const time = { hours: Math.floor(hour), minutes: (hour % 1) * 60, seconds: 0, milliseconds: 0 };
  return new Date(set(day, time).getTime());
}

/** The shop was set up before its first job. */
export const setupDayOffset = -100;

/** Returns the owner's client with writes dated on the day of the set-up. */
export function getSetupApi(demo: Pick<DemoShop, 'owner'>): ApiClient {
  return demo.owner.api.withEditedAt(getShopTime(demo, setupDayOffset, 9));
}

/** Returns the record whose `field` is `value`, and throws if there is none. */
export function getRecord<Item, Field extends keyof Item & string>(
  records: Item[],
  field: Field,
  value: Item[Field],
): Item {
  const record = records.find((candidate) => candidate[field] === value);
  if (!record) throw new Error(`No demo record has the ${field} "${String(value)}".`);
  return record;
}
