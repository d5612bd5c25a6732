export type ClientParams = {
  ClientDetail: { clientId: string };
  ClientEdit: { clientId?: string };
  ClientHistory: { clientId: string };
  VehicleDetail: { vehicleId: string };
  VehicleEdit: { clientId: string; vehicleId?: string };
};
