import { Offline, Refused } from '../billing';
import { getErrorCode } from './getErrorCode';

/** Google Play's `BillingResponseCode` values, as the native module reports them. */
const PLAY_CODES = {
  serviceTimeout: 'ERR_PLAY_-3',
  serviceDisconnected: 'ERR_PLAY_-1',
  userCanceled: 'ERR_PLAY_1',
  serviceUnavailable: 'ERR_PLAY_2',
  error: 'ERR_PLAY_6',
  itemAlreadyOwned: 'ERR_PLAY_7',
  networkError: 'ERR_PLAY_12',
};

const CANCELED_CODES = ['ERR_STOREKIT_USER_CANCELED', PLAY_CODES.userCanceled];

/** Transient failures, after which the same request can succeed. */
const OFFLINE_CODES = [
  'ERR_STOREKIT_NETWORK',
  'ERR_STOREKIT_SYSTEM',
  PLAY_CODES.serviceTimeout,
  PLAY_CODES.serviceDisconnected,
  PLAY_CODES.serviceUnavailable,
  PLAY_CODES.error,
  PLAY_CODES.networkError,
];

export function isCanceledError(error: unknown): boolean {
  return CANCELED_CODES.includes(getErrorCode(error));
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getErrorCode(error) === PLAY_CODES.itemAlreadyOwned;
}

export function convertStoreError(error: unknown): Offline | Refused {
  if (error instanceof Offline || error instanceof Refused) return error;
  const code = getErrorCode(error);
  const message = `The store request failed with code "${code}".`;
  return OFFLINE_CODES.includes(code)
    ? new Offline(message, { cause: error })
    : new Refused(message, { cause: error });
}
