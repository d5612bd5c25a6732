export type ServiceParams = {
  Services: undefined;
  /** Edits `serviceId`, or else creates `newServiceId`: blank, or a copy of `copyOfId`. */
  ServiceEdit: { serviceId?: string; copyOfId?: string; newServiceId?: string };
};
