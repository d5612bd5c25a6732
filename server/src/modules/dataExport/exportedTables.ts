import type { ShopTable } from '../../db/records.ts';
import { activities } from '../activity/tables.ts';
import { clients } from '../clients/tables.ts';
import { comments } from '../comments/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { inspections } from '../inspections/tables.ts';
import { invoices } from '../invoices/tables.ts';
import { jobs } from '../jobs/tables.ts';
import { payments } from '../payments/tables.ts';
import { photos } from '../photos/tables.ts';
import { products } from '../products/tables.ts';
import { services } from '../services/tables.ts';
import { sops } from '../sops/tables.ts';
import { stockMovements } from '../stock/tables.ts';
import { vehicles } from '../vehicles/tables.ts';

/** The tables that are exported row by row. The shop and its members are exported separately. */
export const EXPORTED_TABLES: ShopTable[] = [
  activities,
  clients,
  comments,
  estimates,
  inspections,
  invoices,
  jobs,
  payments,
  photos,
  products,
  services,
  sops,
  stockMovements,
  vehicles,
];
