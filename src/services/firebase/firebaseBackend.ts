import {
  type CallableName,
  type CallableRequest,
  type CallableResponses,
  REFUSAL_REASONS,
} from '@rafters/domain/api/callables';
import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { withTimeout } from '@/utils/withTimeout';

import { type Backend, BackendError } from '../backend';

const CALL_TIMEOUT_MS = 20_000;
const refusalSchema = z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) });

export function createFirebaseBackend(functions: Functions): Backend {
  return {
    call: async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
      const callable = httpsCallable<CallableRequest<Name>, CallableResponses[Name]>(
        functions,
        name,
        { timeout: CALL_TIMEOUT_MS },
      );
      try {
        // The SDK's own timeout starts only after it has refreshed the ID token, which can also hang.
        return (await withTimeout(callable(request), CALL_TIMEOUT_MS)).data;
      } catch (error) {
        const reason = refusalSchema.safeParse(error).data?.details.reason ?? 'unreachable';
        throw new BackendError(reason, `${name} failed: ${String(error)}`);
      }
    },
  };
}
