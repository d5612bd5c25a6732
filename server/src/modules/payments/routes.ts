import type { Route } from '../../http/route.ts';

export const paymentRoutes: Route[] = [];
