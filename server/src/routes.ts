import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/account/routes.ts';
import { activityRoutes } from './modules/activity/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { clientRoutes } from './modules/clients/routes.ts';
import { commentRoutes } from './modules/comments/routes.ts';
import { dataExportRoutes } from './modules/dataExport/routes.ts';
import { deletionRoutes } from './modules/deletion/routes.ts';
import { estimatePageRoutes } from './modules/estimatePage/routes.ts';
import { estimateRoutes } from './modules/estimates/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { inspectionRoutes } from './modules/inspections/routes.ts';
import { invoiceRoutes } from './modules/invoices/routes.ts';
import { jobRoutes } from './modules/jobs/routes.ts';
import { paymentRoutes } from './modules/payments/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { productRoutes } from './modules/products/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { serviceRoutes } from './modules/services/routes.ts';
import { shopRoutes } from './modules/shops/routes.ts';
import { sopRoutes } from './modules/sops/routes.ts';
import { starterKitRoutes } from './modules/starterKit/routes.ts';
import { stockRoutes } from './modules/stock/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { teamRoutes } from './modules/team/routes.ts';
import { vehicleRoutes } from './modules/vehicles/routes.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...shopRoutes,
  ...teamRoutes,
  ...deletionRoutes,
  ...activityRoutes,
  ...syncRoutes,
  ...productRoutes,
  ...stockRoutes,
  ...importRoutes,
  ...sopRoutes,
  ...serviceRoutes,
  ...clientRoutes,
  ...vehicleRoutes,
  ...estimateRoutes,
  ...estimatePageRoutes,
  ...jobRoutes,
  ...photoRoutes,
  ...commentRoutes,
  ...inspectionRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...reportRoutes,
  ...starterKitRoutes,
  ...dataExportRoutes,
];
