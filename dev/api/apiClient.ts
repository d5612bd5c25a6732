import type { components } from '../../src/backend/schema.generated.ts';

export type Schemas = components['schemas'];

type HeaderMap = Record<string, string>;

/** Each method returns the response's JSON body, and rejects unless the status is 2xx. */
export interface ApiClient {
  get<Result>(path: string): Promise<Result>;
  /** Returns the items of every page of the list at `path`. */
  list<Item>(path: string): Promise<Item[]>;
  /** Sends `body` as JSON, except that FormData and a Blob are sent as they are. */
  post<Result>(path: string, body?: object): Promise<Result>;
  put<Result>(path: string, body: object): Promise<Result>;
  patch<Result>(path: string, body: object): Promise<Result>;
  delete<Result>(path: string): Promise<Result>;
  /** Returns the response whatever its status, for refusals and files. */
  request(method: string, path: string, body?: object): Promise<Response>;
  withHeaders(headers: HeaderMap): ApiClient;
  /** Returns a client whose writes are dated `instant`. */
  withEditedAt(instant: Date | string): ApiClient;
}

export function createApiClient(baseUrl: string, headers: HeaderMap = {}): ApiClient {
  function request(method: string, path: string, body?: object): Promise<Response> {
    if (body === undefined || body instanceof FormData || body instanceof Blob) {
      return fetch(baseUrl + path, { method, headers, body });
    }
    const jsonHeaders = { ...headers, 'Content-Type': 'application/json' };
    return fetch(baseUrl + path, { method, headers: jsonHeaders, body: JSON.stringify(body) });
  }

  async function requestJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await request(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  async function list<Item>(path: string, cursor?: string): Promise<Item[]> {
    const url = new URL(path, baseUrl);
    if (cursor) url.searchParams.set('cursor', cursor);
    const { items, nextCursor } = await requestJson<{ items: Item[]; nextCursor: string | null }>(
      'GET',
      url.pathname + url.search,
    );
    return nextCursor ? [...items, ...(await list<Item>(path, nextCursor))] : items;
  }

  function withHeaders(extraHeaders: HeaderMap): ApiClient {
    return createApiClient(baseUrl, { ...headers, ...extraHeaders });
  }

  return {
    get: (path) => requestJson('GET', path),
    list,
    post: (path, body = {}) => requestJson('POST', path, body),
    put: (path, body) => requestJson('PUT', path, body),
    patch: (path, body) => requestJson('PATCH', path, body),
    delete: (path) => requestJson('DELETE', path),
    request,
    withHeaders,
    withEditedAt: (instant) => withHeaders({ 'X-Edited-At': new Date(instant).toISOString() }),
  };
}
