export type ServiceParams = {
  Services: undefined;
  /** Edits `serviceId`, or else creates a service: blank, or a copy of `copyOfId`. */
  ServiceEdit: { serviceId?: string; copyOfId?: string };
};
