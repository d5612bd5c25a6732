export type ServiceParams = {
  Services: undefined;
  /** Edits `serviceId`, or else creates `newServiceId`: named `name`, or a copy of `copyOfId`. */
  ServiceEdit: { serviceId?: string; copyOfId?: string; newServiceId?: string; name?: string };
};
