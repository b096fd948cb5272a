import type {
  CallableName,
  CallableRequest,
  CallableResponses,
} from '@rafters/domain/api/callables';
import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';

import { type Backend, BackendError } from '@/services/backend';

export type FakeHandlers = {
  [Name in CallableName]?: (
    request: CallableRequest<Name>,
  ) => CallableResponses[Name] | Promise<CallableResponses[Name]>;
};

export interface FakeBackend extends Backend {
  /** Mutable. A callable without a handler is unreachable. */
  handlers: FakeHandlers;
  /** Mutable. `getFeeds` serves these at the live cadence, and `unavailable` for any other key. */
  feeds: Record<string, unknown>;
  isReachable: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  calls: { name: CallableName; request: unknown }[];
}

export function createFakeBackend(
  feeds: FeedDataByKey = {},
  handlers: FakeHandlers = {},
): FakeBackend {
  const getServerTime = () => Date.now() + backend.clockOffsetMs;
  const backend: FakeBackend = {
    feeds: { ...feeds },
    isReachable: true,
    clockOffsetMs: 0,
    calls: [],
    handlers: {
      sendHeartbeat: () => ({ status: 'active', serverTime: getServerTime() }),
      getFeeds: (request) => {
        const serverTime = getServerTime();
        const refreshAt = serverTime + 15_000;
        return {
          serverTime,
          feeds: request.feeds.map(({ key, etag }) => {
            const data = backend.feeds[key];
            if (data === undefined) return { key, error: 'unavailable', refreshAt };
            const metadata = {
              key,
              fetchedAt: serverTime,
              refreshAt,
              cadenceSeconds: 15,
              etag: JSON.stringify(data),
            };
            return etag === metadata.etag ? metadata : { ...metadata, data };
          }),
        };
      },
      ...handlers,
    },
    call: async (name, request) => {
      backend.calls.push({ name, request });
      const handler = backend.handlers[name];
      if (!backend.isReachable || !handler) throw new BackendError('unreachable');
      return await handler(request);
    },
  };
  return backend;
}
