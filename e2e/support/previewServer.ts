import type { BrowserContext } from '@playwright/test';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { apiPathPrefix, exportDirectory } from './previewExport.ts';
import { listenOnFreePort } from './serverProcess.ts';
import { createForwardedForHeader } from './testBackend.ts';

export interface ApiProxy {
  /** The preview's origin. */
  url: string;
  close(): Promise<void>;
}

/** Forwards `apiPathPrefix` on a free port to `apiUrl`, and drops the connection if that fails. */
export async function startApiProxy(apiUrl: string): Promise<ApiProxy> {
  const forwardedForHeader = createForwardedForHeader();
  const server = createServer((request, response) => {
    const upstreamRequest = sendRequest(apiUrl, {
      path: request.url?.replace(apiPathPrefix, ''),
      method: request.method,
      headers: { ...request.headers, ...forwardedForHeader },
    });
    upstreamRequest.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      pipeline(upstreamResponse, response, (error) => error && response.destroy());
    });
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  });
  const port = await listenOnFreePort(server);

  return {
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves the export at `origin` from disk, so that the app loads offline, as it does on a phone. */
export async function routePreviewFiles(context: BrowserContext, origin: string): Promise<void> {
  await context.route(
    (url) => url.origin === origin && !url.pathname.startsWith(`${apiPathPrefix}/`),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(exportDirectory, file) });
    },
  );
}
