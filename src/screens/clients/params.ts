export type ClientParams = {
  ClientDetail: { clientId: string };
  ClientEdit: { clientId?: string };
};
