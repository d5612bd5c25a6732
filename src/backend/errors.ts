import type { Schemas } from './types';

/** The API answered with problem details. */
export class ApiError extends Error {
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
export class ConnectionError extends Error {}
