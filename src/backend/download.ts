import { ApiError, ConnectionError } from './errors';

export interface DownloadResponse {
  statusCode: number;
  /** Names are in the case that the platform's HTTP client gives them. */
  headers?: Record<string, string>;
  /** The body of a refusal. That of a success is the file. */
  body?: string;
}

/**
 * Waits for a download that a device adapter makes with its own HTTP client. Like
 * `ApiClient.send`, it throws an `ApiError` or a `ConnectionError`.
 */
export async function verifyDownload(download: Promise<DownloadResponse>): Promise<void> {
  const {
    statusCode,
    headers = {},
    body = '',
  } = await download.catch((error: unknown) => {
    throw new ConnectionError('The API did not answer the download.', { cause: error });
  });
  if (!Object.keys(headers).some((name) => name.toLowerCase() === 'x-server-time')) {
    throw new ConnectionError('The reply to the download has no X-Server-Time header.');
  }
  if (statusCode !== 200) throw new ApiError(JSON.parse(body));
}
