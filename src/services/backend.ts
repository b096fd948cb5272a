import type {
  CallableName,
  CallableRequest,
  CallableResponses,
  RefusalReason,
} from '@rafters/domain/api/callables';

/** `unreachable` covers every failure that is not an answer from the function. */
export type BackendFailure = RefusalReason | 'unreachable';

export class BackendError extends Error {
  readonly reason: BackendFailure;

  constructor(reason: BackendFailure, message: string = reason) {
    super(message);
    this.reason = reason;
  }
}

export function getBackendFailure(error: unknown): BackendFailure {
  return error instanceof BackendError ? error.reason : 'unreachable';
}

/** The Cloud Functions. A call rejects with `BackendError`, and always settles. */
export interface Backend {
  call: <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponses[Name]>;
}
