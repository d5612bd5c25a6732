import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'serverError',
  'rateLimited',
  'sessionExpired',
  'captivePortal',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export interface Network {
  /** Chooses the fault of each request, or none. */
  getFault(): NetworkFault | undefined;
  /** Once set, every request gets a 401 until the user signs in again. */
  isSessionExpired: boolean;
  /** Breaks the protocol on purpose, to show that the checks notice. */
  dropsIdempotencyKeys: boolean;
}

function createProblemResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  code: string,
): AxiosResponse {
  const headers = { 'x-server-time': new Date().toISOString() };
  return { config, status, statusText: '', headers, data: JSON.stringify({ status, code }) };
}

/** Returns axios's real HTTP transport behind the faults of `network`. */
export function createFaultyAdapter(network: Network): AxiosAdapter {
  const httpAdapter = axios.getAdapter('http');
  return async (config) => {
    const fault = network.getFault();
    if (fault === 'sessionExpired') network.isSessionExpired = true;
    if (network.isSessionExpired) return createProblemResponse(config, 401, 'unauthenticated');
    if (fault === 'lostRequest') throw new Error('The request was lost.');
    if (fault === 'serverError') return createProblemResponse(config, 500, 'internal_error');
    if (fault === 'rateLimited') return createProblemResponse(config, 429, 'rate_limited');
    if (fault === 'captivePortal') {
      return { config, status: 200, statusText: '', headers: {}, data: '<h1>Guest Wi-Fi</h1>' };
    }
    if (network.dropsIdempotencyKeys) config.headers.delete('Idempotency-Key');
    const response = await httpAdapter({ ...config, proxy: false });
    if (fault === 'lostResponse') throw new Error('The response was lost.');
    return response;
  };
}
