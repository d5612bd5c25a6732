import express, { type Request, type RequestHandler, type Response } from 'express';
import { LIMITS } from '../domain/limits.ts';
import { Problem } from './problem.ts';

/** How a route reads its request body. The route's `body` schema validates the result. */
export interface BodyFormat {
  contentType: string;
  read(request: Request, response: Response): Promise<unknown>;
}

/** Runs Express middleware as a promise, so that a body is read only after authorization. */
export function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    middleware(request, response, (error?: unknown) => (error ? reject(error) : resolve()));
  });
}

/** Wraps one of Express's body parsers. `tooLargeCode` is the problem code for its size limit. */
export function createBodyFormat(
  contentType: string,
  parser: RequestHandler,
  tooLargeCode: string,
): BodyFormat {
  return {
    contentType,
    async read(request, response) {
      try {
        await runMiddleware(parser, request, response);
      } catch (error) {
        if (error instanceof Error && 'status' in error && error.status === 413) {
          throw new Problem(413, tooLargeCode, `The ${contentType} body is over its size limit.`);
        }
        throw new Problem(400, 'malformed_body', `The body cannot be read as ${contentType}.`);
      }
      return request.body;
    },
  };
}

export const jsonBodyFormat = createBodyFormat(
  'application/json',
  express.json({ limit: LIMITS.jsonBytes }),
  'body_too_large',
);
