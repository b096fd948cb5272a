import {
  type CallableName,
  type CallableRequest,
  type CallableResponses,
  REFUSAL_REASONS,
} from '@rafters/domain/api/callables';
import { z } from 'zod';

import { withTimeout } from '@/utils/withTimeout';

import { type Backend, BackendError } from '../backend';

const CALL_TIMEOUT_MS = 20_000;

const resultSchema = z.object({ result: z.looseObject({}) });
const refusalSchema = z.object({
  error: z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) }),
});

/**
 * Speaks the documented protocol of callable functions. The SDK's `httpsCallable` races every call
 * against one promise that never settles, so it retains memory for each poll of a display's life.
 */
export function createFirebaseBackend(
  functionsUrl: string,
  getIdToken: () => Promise<string | undefined>,
): Backend {
  async function postRequest(
    name: CallableName,
    data: object,
    signal: AbortSignal,
  ): Promise<unknown> {
    const idToken = await getIdToken();
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(idToken && { authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify({ data }),
      signal,
    });
    return response.json();
  }

  return {
    call: async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
      const controller = new AbortController();
      // The timeout covers the token refresh too, which can also hang.
      const body = await withTimeout(
        postRequest(name, request, controller.signal),
        CALL_TIMEOUT_MS,
      ).catch((error: unknown) => {
        controller.abort();
        throw new BackendError('unreachable', `${name} failed: ${String(error)}`);
      });
      const result = resultSchema.safeParse(body).data?.result;
      if (result) return result as CallableResponses[Name];
      const reason = refusalSchema.safeParse(body).data?.error.details.reason ?? 'unreachable';
      throw new BackendError(reason, `${name} failed: ${JSON.stringify(body)}`);
    },
  };
}
