import type { Schemas } from './apiTypes';

/** Each has its own message in the translations. */
export type SyncFailure =
  | 'offline'
  | 'unreachable'
  | 'serverDown'
  | 'rateLimited'
  | 'signedOut'
  | 'lapsed'
  | 'purchaseLinked'
  | 'storeUnreachable'
  | 'backupMissing'
  | 'incompatible'
  | 'storage';

export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

type ErrorBody = Partial<Schemas['SyncResetResponse']>;

/** A response with an error status. `body` is empty when the response was not JSON. */
export class HttpError extends SyncError {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(classifyResponse(status, body), `server responded with status ${status}`);
  }
}

function classifyResponse(status: number, { code }: ErrorBody): SyncFailure {
  if (code === 'purchase_already_linked') return 'purchaseLinked';
  if (code === 'backup_not_found') return 'backupMissing';
  if (status === 401) return 'signedOut';
  if (status === 403) return 'lapsed';
  if (status === 422) return 'incompatible';
  if (status === 429) return 'rateLimited';
  return 'serverDown';
}

/** Requests and the store fail with a `SyncError`, so any other error comes from the device's storage. */
export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : 'storage';
}

/** True when the server refuses the subscription, so that retrying cannot help. */
export function isSubscriptionFailure(failure: SyncFailure | null): boolean {
  return failure === 'lapsed' || failure === 'purchaseLinked';
}
