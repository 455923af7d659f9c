import { HttpError } from '../http/errors.js';

/** The store's verdict is final: the same receipt will be refused again. */
export class InvalidReceiptError extends HttpError {
  constructor(message) {
    super(422, 'invalid_receipt', message);
  }
}

/** The store gave no verdict. `storeStatus` is its HTTP status, if it answered. */
export class StoreUnavailableError extends HttpError {
  constructor(store, storeStatus) {
    super(
      503,
      'store_unavailable',
      `request to store "${store}" failed with status ${storeStatus ?? 'none'}`,
    );
    this.store = store;
    this.storeStatus = storeStatus;
  }
}

/** Logs the store's HTTP status with `error`, because 401 and 403 mean refused credentials. */
export function logStoreFailure(logger, error) {
  const { store, storeStatus } = error;
  logger.warn({ err: error, store, storeStatus }, 'store request failed');
}
