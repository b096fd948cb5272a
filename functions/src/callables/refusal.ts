import type { RefusalReason } from '@rafters/domain/api/callables';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'signed-out': 'unauthenticated',
  forbidden: 'permission-denied',
  'device-revoked': 'permission-denied',
  'not-entitled': 'permission-denied',
  'rate-limited': 'resource-exhausted',
  'code-not-found': 'not-found',
  'code-expired': 'failed-precondition',
  'code-used': 'already-exists',
  'not-found': 'not-found',
  duplicate: 'already-exists',
  'limit-reached': 'resource-exhausted',
  'provider-unavailable': 'unavailable',
  'receipt-invalid': 'invalid-argument',
  'receipt-in-use': 'already-exists',
  'recent-sign-in-required': 'failed-precondition',
};

/** An expected failure of a callable. The app chooses its wording by `details.reason`. */
export class Refusal extends HttpsError {
  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason], message, { reason });
  }
}
