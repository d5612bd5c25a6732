/** A refusal, sent as RFC 9457 problem details. `code` is stable; `detail` is technical. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    /** Further members of the response, such as `remainingAttempts`. */
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}
