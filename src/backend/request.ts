import type { paths } from './schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathOf<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : never;

type ParamsOption<Operation> = Operation extends { parameters: { path: infer Params } }
  ? { params: Params }
  : unknown;

type QueryOption<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: [JsonOf<Body>] extends [never] ? FormData | ArrayBuffer : JsonOf<Body> }
  : unknown;

type ResultOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

interface RequestOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export interface ApiRequest<Result = unknown> extends Omit<RequestOptions, 'params'> {
  method: Method;
  url: string;
  /** Never set: it only carries the type of the response. */
  result?: Result;
}

/** Describes a call to the API. The OpenAPI file types its path, parameters, body and result. */
export function createRequest<M extends Method, Path extends PathOf<M>>(
  method: M,
  path: Path,
  options: RequestOptions &
    ParamsOption<paths[Path][M]> &
    QueryOption<paths[Path][M]> &
    BodyOption<paths[Path][M]>,
): ApiRequest<ResultOf<paths[Path][M]>> {
  const { params = {}, query, body, headers, timeoutMs }: RequestOptions = options;
  const url = path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return { method, url, query, body, headers, timeoutMs };
}
