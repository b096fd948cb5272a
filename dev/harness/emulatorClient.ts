import type {
  CallableName,
  CallableRequest,
  CallableResponses,
  RefusalReason,
} from '@rafters/domain/api/callables';

import { getEmulatorAddress, PROJECT_ID } from './emulatorAdmin';

export interface Credentials {
  email: string;
  password: string;
}

interface CallableBody<Result> {
  result: Result;
  error?: { message: string; details?: { reason: RefusalReason } };
}

export class CallableError extends Error {
  /** Undefined when the function failed rather than refused. */
  readonly reason: RefusalReason | undefined;

  constructor(message: string, reason: RefusalReason | undefined) {
    super(message);
    this.reason = reason;
  }
}

export function getFunctionUrl(name: string): string {
  return `http://${getEmulatorAddress('functions')}/${PROJECT_ID}/us-central1/${name}`;
}

function postJson(url: string, body: unknown, headers?: Record<string, string>): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Calls a function on the emulator as the holder of `idToken`, or signed out without one. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: CallableRequest<Name>,
  idToken?: string,
): Promise<CallableResponses[Name]> {
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : undefined;
  const response = await postJson(getFunctionUrl(name), { data }, headers);
  const { result, error } = (await response.json()) as CallableBody<CallableResponses[Name]>;
  if (error) throw new CallableError(`${name}: ${error.message}`, error.details?.reason);
  return result;
}

async function requestIdToken(method: string, body: object): Promise<string> {
  const response = await postJson(
    `http://${getEmulatorAddress('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`,
    { ...body, returnSecureToken: true },
  );
  if (!response.ok) throw new Error(`${method} failed: ${await response.text()}`);
  return ((await response.json()) as { idToken: string }).idToken;
}

/** Returns an owner's ID token. */
export function signInWithPassword({ email, password }: Credentials): Promise<string> {
  return requestIdToken('signInWithPassword', { email, password });
}

/** Returns a display's ID token. */
export function signInWithCustomToken(token: string): Promise<string> {
  return requestIdToken('signInWithCustomToken', { token });
}
