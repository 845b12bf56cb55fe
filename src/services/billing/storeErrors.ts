import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingFailure } from '@/types/billing';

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
  ErrorCode.ServiceTimeout,
  ErrorCode.SkuNotFound,
  // On iOS this is the code of every error that has no code of its own.
  ...(Platform.OS === 'android' ? [ErrorCode.ServiceError] : []),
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
