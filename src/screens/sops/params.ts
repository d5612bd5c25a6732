export type SopParams = {
  Sops: undefined;
  SopDetail: { sopId: string };
  /** Edits `sopId`, or else creates an SOP: blank, or a copy of `copyOfId`. */
  SopEdit: { sopId?: string; copyOfId?: string };
};
