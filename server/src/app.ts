import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Server } from 'node:http';
import type { Dependencies } from './context.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { Problem } from './http/problem.ts';
import { routes } from './routes.ts';

function createRequestLogger({ logger, getNow, createId }: Dependencies): RequestHandler {
  return (request, response, next) => {
    const requestId = createId();
    const startTime = performance.now();
    response.setHeader('X-Request-Id', requestId);
    // Phones correct their clock by this header, and know by it that a reply is from this API.
    response.setHeader('X-Server-Time', getNow().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    response.on('finish', () => {
      // The route pattern is logged instead of the URL, which can hold a link's secret.
      logger.info({
        requestId,
        method: request.method,
        route: response.locals.routePath,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/')[1];
}

/** Groups the routes by their first path segment, so that a request is matched against few. */
function createRouteDispatcher(dependencies: Dependencies): RequestHandler {
  const routersBySegment = new Map<string | undefined, Router>();
  for (const route of routes) {
    const router = routersBySegment.get(getFirstSegment(route.path)) ?? Router();
    routersBySegment.set(getFirstSegment(route.path), router);
    router[route.method](route.path, (request, response) => {
      response.locals.routePath = route.path;
      return route.handle({ ipAddress: request.ip ?? '', ...dependencies }, request, response);
    });
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}

export function createApiServer(dependencies: Dependencies): Server {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies));
  app.use(helmet());
  // Any origin may call: requests carry a bearer token and no cookie.
  app.use(cors({ exposedHeaders: ['X-Server-Time', 'Retry-After'], maxAge: 7200 }));
  app.use(createRouteDispatcher(dependencies));
  app.use((request) => {
    throw new Problem(404, 'route_not_found', `No route matches this ${request.method} request.`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return createHttpServer(app);
}
