export type SopParams = {
  Sops: undefined;
  SopDetail: { sopId: string };
  /**
   * Edits `sopId`, or else creates an SOP: blank, or a copy of `copyOfId`. With `newSopId` it takes
   * that id, and saving returns to the caller.
   */
  SopEdit: { sopId?: string; copyOfId?: string; newSopId?: string };
};
