import { customType } from 'drizzle-orm/pg-core';

/** `numeric`, read as a decimal string without trailing zeros. */
export const decimal = customType<{ data: string; driverData: string }>({
  dataType: () => 'numeric',
  fromDriver: (value) => (value.includes('.') ? value.replace(/\.?0+$/, '') : value),
});

/** `timestamptz`, read as an ISO 8601 string in UTC. Such strings sort in time order. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
