import axios, { isCancel, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { ApiError, ConnectionError } from './errors';
import type { ApiRequest } from './request';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiClientOptions {
  apiUrl: string;
  getCredentials(): { token: string | null; shopId: string | null };
  /** Called after each request with the server's time, or with null when the API did not reply. */
  onReply(serverTime: string | null, roundTripMs: number): void;
  /** Replaces axios's transport. */
  httpAdapter?: CreateAxiosDefaults['adapter'];
}

export interface ApiClient {
  /** Resolves to the response's body. Throws an `ApiError` or a `ConnectionError`. */
  send<Result>(request: ApiRequest<Result>, signal?: AbortSignal): Promise<Result>;
  /** Returns what a device adapter needs to download the file that `request` gives. */
  getDownload(request: ApiRequest): { url: string; headers: Record<string, string> };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    validateStatus: null,
    // A body cut off in transit must fail, not pass as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  function getAuthHeaders(): Record<string, string> {
    const { token, shopId } = options.getCredentials();
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(shopId && { 'X-Shop-Id': shopId }),
    };
  }

  async function exchange(request: ApiRequest, signal?: AbortSignal): Promise<AxiosResponse> {
    const startTime = Date.now();
    try {
      const response = await http.request({
        method: request.method,
        url: request.url,
        params: request.query,
        data: request.body,
        headers: { ...getAuthHeaders(), ...request.headers },
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal,
      });
      const serverTime: unknown = response.headers['x-server-time'];
      if (typeof serverTime !== 'string') throw new Error('The reply has no X-Server-Time header.');
      options.onReply(serverTime, Date.now() - startTime);
      return response;
    } catch (error) {
      if (!isCancel(error)) options.onReply(null, Date.now() - startTime);
      throw new ConnectionError(`The API did not answer ${request.method}.`, { cause: error });
    }
  }

  return {
    async send(request, signal) {
      const response = await exchange(request, signal);
      if (response.status >= 400) throw new ApiError(response.data);
      return response.data;
    },
    getDownload: (request) => ({
      url: http.getUri({ url: request.url, params: request.query }),
      headers: getAuthHeaders(),
    }),
  };
}
