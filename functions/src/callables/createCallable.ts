import {
  CALLABLE_REQUEST_SCHEMAS,
  type CallableName,
  type CallableResponses,
  type ParsedCallableRequest,
} from '@rafters/domain/api/callables';
import { type CallableRequest, type HttpsFunction, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { Refusal } from './refusal';

export const MAX_REQUEST_BYTES = 256 * 1024;

function parseRequest<Name extends CallableName>(
  name: Name,
  { data, rawRequest }: CallableRequest<unknown>,
): ParsedCallableRequest<Name> {
  if (rawRequest.rawBody.byteLength > MAX_REQUEST_BYTES) {
    throw new Refusal('invalid-request', `The request exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
  const result = CALLABLE_REQUEST_SCHEMAS[name].safeParse(data ?? {});
  if (!result.success) throw new Refusal('invalid-request', z.prettifyError(result.error));
  return result.data as ParsedCallableRequest<Name>;
}

/** `handle` runs only for a caller that `authorize` accepts and a request that fits its schema. */
export function createCallable<Name extends CallableName, Caller>(
  name: Name,
  authorize: (request: CallableRequest<unknown>) => Caller | Promise<Caller>,
  handle: (data: ParsedCallableRequest<Name>, caller: Caller) => Promise<CallableResponses[Name]>,
): HttpsFunction {
  return onCall<unknown>(async (request) => {
    const caller = await authorize(request);
    return handle(parseRequest(name, request), caller);
  });
}
