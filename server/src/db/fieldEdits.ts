/** The instant of the latest edit to each field that has been edited since the record's creation. */
export type FieldEditTimes = Record<string, string>;

export function isLatestEdit(editTimes: FieldEditTimes, field: string, editedAt: string): boolean {
  return editedAt >= (editTimes[field] ?? '');
}

/** Returns the fields of `patch` that no later edit has overwritten, with their new edit times. */
export function selectLatestEdits<Patch extends object>(
  editTimes: FieldEditTimes,
  patch: Patch,
  editedAt: string,
): Partial<Patch> & { fieldEditedAt: FieldEditTimes } {
  const changes: Partial<Patch> = {};
  const fieldEditedAt = { ...editTimes };
  for (const field in patch) {
    if (patch[field] !== undefined && isLatestEdit(editTimes, field, editedAt)) {
      changes[field] = patch[field];
      fieldEditedAt[field] = editedAt;
    }
  }
  return { ...changes, fieldEditedAt };
}
