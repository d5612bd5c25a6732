import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './context.ts';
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
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies));
  app.use(helmet());
  // Any origin may call: requests carry a bearer token and no cookie.
  app.use(cors({ exposedHeaders: ['X-Server-Time', 'Retry-After'], maxAge: 7200 }));
  app.use(compression({ threshold: '32kb' }));

  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.handle({ ...dependencies, ipAddress: request.ip ?? '' }, request, response),
    );
  }

  app.use((request) => {
    throw new Problem(404, 'route_not_found', `No route matches this ${request.method} request.`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
