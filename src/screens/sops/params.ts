export type SopParams = {
  Sops: undefined;
  SopDetail: { sopId: string };
  SopEdit: { sopId?: string };
};
