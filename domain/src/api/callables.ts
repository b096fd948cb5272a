import { z } from 'zod';

import { DEVICE_PLATFORMS, deviceNameSchema } from '../account/devices';
import type { Entitlement } from '../account/entitlement';
import { pairingCodeSchema } from '../account/pairingCode';
import { getFeedsRequestSchema, type GetFeedsResponse } from '../feeds/feedApi';
import { symbolSchema } from '../markets/symbol';
import { displayReportSchema } from '../remote/remote';
import { zipSchema } from '../weather/zip';

/** `approvePairingCode` refuses with `limit-reached` past this many unrevoked devices. */
export const MAX_DEVICE_COUNT = 20;

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const emptySchema = z.object({});

/** The request of each callable function. The server parses every request with its schema. */
export const CALLABLE_REQUEST_SCHEMAS = {
  createPairingCode: z.object({ platform: z.enum(DEVICE_PLATFORMS).default('tv') }),
  pollPairingCode: z.object({ code: pairingCodeSchema, pollSecret: z.string().max(128) }),
  approvePairingCode: z.object({ code: pairingCodeSchema, name: deviceNameSchema }),
  sendHeartbeat: z.object({ report: displayReportSchema.nullish() }),
  revokeDevice: z.object({ deviceId: idSchema }),
  getFeeds: getFeedsRequestSchema,
  lookUpZip: z.object({ zip: zipSchema }),
  addZip: z.object({ zip: zipSchema }),
  addSymbol: z.object({ symbol: symbolSchema }),
  submitReceipt: z.object({ receipt: z.string().min(1).max(65_536) }),
  deleteAccount: emptySchema,
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = z.input<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;
export type ParsedCallableRequest<Name extends CallableName> = z.output<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;

/** Instants are epoch milliseconds on the server's clock. */
export interface CallableResponses {
  createPairingCode: {
    code: string;
    deviceId: string;
    pollSecret: string;
    expiresAt: number;
    serverTime: number;
  };
  pollPairingCode: { status: 'pending' | 'expired' } | { status: 'approved'; token: string };
  approvePairingCode: { deviceId: string };
  /** A display signs out on any status but `active`. */
  sendHeartbeat: { status: 'active' | 'revoked' | 'lapsed'; serverTime: number };
  revokeDevice: Record<string, never>;
  getFeeds: GetFeedsResponse;
  lookUpZip: { zip: string; place: string };
  addZip: { zip: string; place: string };
  addSymbol: { symbol: string; name: string };
  submitReceipt: { entitlement: Entitlement };
  deleteAccount: Record<string, never>;
}

/** Why a callable refused a request. It is sent as `details.reason` of the error. */
export const REFUSAL_REASONS = [
  'invalid-request',
  'signed-out',
  /** The caller has the wrong role: a display called an owner's function, or the reverse. */
  'forbidden',
  'device-revoked',
  'not-entitled',
  'rate-limited',
  'code-not-found',
  'code-expired',
  'code-used',
  /** The ZIP code, symbol or device does not exist. */
  'not-found',
  'duplicate',
  /** The account has the maximum number of devices, ZIP codes or symbols. */
  'limit-reached',
  'provider-unavailable',
  'receipt-invalid',
  'receipt-in-use',
  'recent-sign-in-required',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
