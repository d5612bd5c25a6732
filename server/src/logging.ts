export interface ErrorDescription {
  name: string;
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

/** Describes `error` for a log without its message, which can quote user content. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  const stackAfterMessage = error.stack?.split(error.message).at(-1) ?? '';
  return {
    name: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stackAfterMessage.match(/(?<=^ {4}at ).+$/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
