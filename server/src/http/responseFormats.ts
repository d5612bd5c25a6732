import compression from 'compression';
import type { Response } from 'express';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { runMiddleware } from './bodyFormats.ts';
import { omitFinancialFields } from './financialFields.ts';

export interface FileResult {
  content: string | Buffer | Readable;
  /** Makes the response a download. */
  fileName?: string;
  status?: number;
  headers?: Record<string, string>;
}

/** How a route sends its handler's result. */
export interface ResponseFormat<Result> {
  content: { contentType: string; schema: z.ZodType } | null;
  send(response: Response, result: Result, canReadMoney: boolean): void | Promise<void>;
}

const MIN_COMPRESSED_LENGTH = 32 * 1024;
const compressResponse = compression();

/** Compresses what `response` sends from now on, if the client and the content type allow it. */
export function enableCompression(response: Response): Promise<void> {
  return runMiddleware(compressResponse, response.req, response);
}

async function sendBody(response: Response, body: string | Buffer): Promise<void> {
  // The middleware has a threshold of its own, but slows even the responses that it skips.
  if (body.length >= MIN_COMPRESSED_LENGTH) await enableCompression(response);
  response.send(body);
}

export function createJsonFormat<Result>(schema: z.ZodType<Result>): ResponseFormat<Result> {
  const schemaWithoutMoney = omitFinancialFields(schema);
  return {
    content: { contentType: 'application/json', schema },
    send(response, result, canReadMoney) {
      const body = z.parse(canReadMoney ? schema : schemaWithoutMoney, result);
      return sendBody(response.type('json'), JSON.stringify(body));
    },
  };
}

/** The `response` of a route that returns a file or a page. */
export function createFileFormat(contentType: string): ResponseFormat<FileResult> {
  return {
    content: { contentType, schema: z.string().meta({ format: 'binary' }) },
    async send(response, { content, fileName, status, headers = {} }) {
      if (status) response.status(status);
      if (fileName) response.attachment(fileName);
      response.type(contentType).set(headers);
      if (content instanceof Readable) await pipeline(content, response);
      else await sendBody(response, content);
    },
  };
}

/** The `response` of a route that answers 204. */
export const noContent: ResponseFormat<unknown> = {
  content: null,
  send(response) {
    response.end();
  },
};
