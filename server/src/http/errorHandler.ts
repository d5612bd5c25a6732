import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../logging.ts';
import { Problem } from './problem.ts';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

function toProblem(error: unknown): Problem | null {
  if (error instanceof Problem) return error;
  if (error instanceof URIError) {
    return new Problem(400, 'malformed_url', 'The URL has an invalid percent-encoding.');
  }
  const cause = error instanceof Error ? error.cause : null;
  if (!(cause instanceof pg.DatabaseError)) return null;

  const constraint = cause.constraint ?? '';
  if (cause.code === FOREIGN_KEY_VIOLATION) {
    return new Problem(404, 'not_found', `The record that ${constraint} refers to does not exist.`);
  }
  if (cause.code === UNIQUE_VIOLATION) {
    // A unique index is named after the problem code that its violation gives.
    const code = /_pk(ey)?$/.test(constraint) ? 'id_taken' : constraint;
    return new Problem(409, code, `The record conflicts with another on ${constraint}.`);
  }
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express needs all four parameters.
  return (error: unknown, _request, response, _next) => {
    let problem = toProblem(error);
    if (!problem) {
      const requestId = response.get('X-Request-Id');
      logger.error({ requestId, error: describeError(error) }, 'request failed');
      problem = new Problem(500, 'internal_error', `Request ${requestId} failed.`);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message: detail, extensions } = problem;
    if (extensions.retryAfterSeconds)
      response.set('Retry-After', `${extensions.retryAfterSeconds}`);
    response
      .status(status)
      .type('application/problem+json')
      .json({
        type: 'about:blank',
        title: STATUS_CODES[status],
        status,
        code,
        detail,
        ...extensions,
      });
  };
}
