/** The SQL condition that a column is among the values of a JSON array parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
