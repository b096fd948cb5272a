import type { HttpClient } from '@rafters/functions/providers/httpClient';

export interface RecordedRequest {
  path: string;
  query: Record<string, string | number>;
}

/** An `HttpClient` that answers with `respond`, which may throw, and records every request. */
export function createFakeHttpClient(
  respond: (request: RecordedRequest) => unknown,
): HttpClient & { requests: RecordedRequest[] } {
  const requests: RecordedRequest[] = [];
  return {
    requests,
    getJson: (path, query = {}) => {
      requests.push({ path, query });
      return new Promise((resolve) => resolve(respond({ path, query })));
    },
  };
}
