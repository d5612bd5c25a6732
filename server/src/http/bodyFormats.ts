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

function countArrayItems(json: unknown): number {
  const unvisited = [json];
  let count = 0;
  while (unvisited.length > 0 && count <= LIMITS.jsonItemCount) {
    const value = unvisited.pop();
    if (Array.isArray(value)) count += value.length;
    if (typeof value === 'object' && value !== null) {
      for (const child of Object.values(value)) unvisited.push(child);
    }
  }
  return count;
}

const jsonParserFormat = createBodyFormat(
  'application/json',
  express.json({ limit: LIMITS.jsonBytes }),
  'body_too_large',
);

export const jsonBodyFormat: BodyFormat = {
  contentType: jsonParserFormat.contentType,
  async read(request, response) {
    const body = await jsonParserFormat.read(request, response);
    // A schema reports on every item, which for a megabyte of `{},` takes hundreds of megabytes.
    if (countArrayItems(body) > LIMITS.jsonItemCount) {
      throw new Problem(
        413,
        'body_too_large',
        `The body has over ${LIMITS.jsonItemCount} array items.`,
      );
    }
    return body;
  },
};
