export type ClientParams = {
  ClientDetail: { clientId: string };
  /** `query` is the search text that a new client's form starts with. */
  ClientEdit: { clientId?: string; query?: string };
  ClientHistory: { clientId: string };
  VehicleDetail: { vehicleId: string };
  VehicleEdit: { clientId: string; vehicleId?: string };
};
