import { ErrorCode } from 'expo-iap';

import type { BillingFailure } from '@/types/services';

import { getErrorCode } from '../errorCode';

const UNAVAILABLE_CODES: unknown[] = [
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.ItemUnavailable,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SkuNotFound,
];

/** iOS reports Ask to Buy as the error `deferred-payment`. */
const PENDING_CODES: unknown[] = [ErrorCode.DeferredPayment, ErrorCode.Pending];

export const isAlreadyOwnedError = (error: unknown): boolean =>
  getErrorCode(error) === ErrorCode.AlreadyOwned;

export const toBillingFailure = (error: unknown): BillingFailure => {
  const code = getErrorCode(error);
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (PENDING_CODES.includes(code)) return 'pending';
  return UNAVAILABLE_CODES.includes(code) ? 'unavailable' : 'error';
};
