import type { components } from './schema.generated';

/** Every named schema of the API, such as `Schemas['NewProduct']`. */
export type Schemas = components['schemas'];

export type Shop = Schemas['Shop'];
export type Member = Schemas['Member'];
export type Product = Schemas['Product'];
export type Sop = Schemas['Sop'];
export type Service = Schemas['Service'];
export type Client = Schemas['Client'];
export type Vehicle = Schemas['Vehicle'];
export type Estimate = Schemas['Estimate'];
export type Job = Schemas['Job'];
export type SyncPage = Schemas['SyncPage'];
