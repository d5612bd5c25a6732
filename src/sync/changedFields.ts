import isEqual from 'fast-deep-equal';

/**
 * Returns the fields of `edited` that differ from `original`, the values when the form opened.
 * Sending only these lets another phone's edits to the other fields survive.
 */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Partial<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in edited) {
    if (!isEqual(original[field], edited[field])) changes[field] = edited[field];
  }
  return changes;
}
