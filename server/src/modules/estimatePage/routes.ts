import type { Route } from '../../http/route.ts';

export const estimatePageRoutes: Route[] = [];
