import type { Schemas } from './types';

/** The API answered with problem details. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly problem: Schemas['Problem'];

  constructor(problem: Schemas['Problem']) {
    super(`The API answered ${problem.status} ${problem.code}.`);
    this.status = problem.status;
    this.code = problem.code;
    this.problem = problem;
  }
}

/** No reply came from the API: no signal, a timeout, or another server such as a captive portal. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** True for the failures that any request can have, as opposed to a defect in the app. */
export function isRequestError(error: unknown): error is ApiError | ConnectionError {
  return error instanceof ApiError || error instanceof ConnectionError;
}

/** A `catch` handler for a request whose failure something else retries or reports. */
export function ignoreRequestError(error: unknown): void {
  if (!isRequestError(error)) throw error;
}
