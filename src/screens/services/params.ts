export type ServiceParams = {
  Services: undefined;
  ServiceEdit: { serviceId?: string };
};
