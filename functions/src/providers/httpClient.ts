import { SECOND_MS } from '@rafters/domain/time/durations';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
/** The largest known response, college basketball standings, is about 6 MB. */
const DEFAULT_MAX_BYTES = 16 * 1024 * 1024;

export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, url: URL) {
    super(`GET ${url.pathname}${url.search} returned HTTP ${status}`);
    this.status = status;
  }
}

export interface HttpClient {
  /** Requests `path` at the client's origin. The caller encodes any user text in `path`. */
  getJson: (path: string, query?: Record<string, string | number>) => Promise<unknown>;
}

export interface HttpClientOptions {
  origin: string;
  userAgent: string;
  timeoutMs?: number;
  maxBytes?: number;
}

function limitBytes(maxBytes: number, url: URL): TransformStream<Uint8Array, Uint8Array> {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      if (byteCount > maxBytes)
        throw new Error(`GET ${url.pathname} exceeded maxBytes (${maxBytes})`);
      controller.enqueue(chunk);
    },
  });
}

export function createHttpClient({
  origin,
  userAgent,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  maxBytes = DEFAULT_MAX_BYTES,
}: HttpClientOptions): HttpClient {
  return {
    getJson: async (path, query = {}) => {
      const url = new URL(origin);
      // Assigning the path, rather than resolving it, means that no path can change the host.
      url.pathname = url.pathname.replace(/\/$/, '') + path;
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));

      const response = await fetch(url, {
        headers: { 'user-agent': userAgent },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new HttpError(response.status, url);
      }
      return (await new Response(
        response.body?.pipeThrough(limitBytes(maxBytes, url)),
      ).json()) as unknown;
    },
  };
}
