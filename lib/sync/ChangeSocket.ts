import type { ApiTransport } from '@/lib/services/sync';

import type { Schemas } from './apiTypes';
import { getRetryDelayMs } from './retry';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Requests a sync when another device changes the account. It also requests one after losing the
 * socket: that sync fetches what was missed, finds the cause, and is followed by `connect`.
 */
export class ChangeSocket {
  private closeSocket?: () => void;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly transport: ApiTransport,
    private readonly requestSync: () => void,
  ) {}

  /** Does nothing while a socket is open. */
  connect(sessionToken: string): void {
    if (this.closeSocket) return;

    clearTimeout(this.retryTimer);
    const subscribeMessage: Schemas['SyncSubscribeMessage'] = { sessionToken };
    this.closeSocket = this.transport.openSocket('/sync/events', {
      firstMessage: JSON.stringify(subscribeMessage),
      onMessage: () => {
        this.failureCount = 0;
        this.requestSync();
      },
      onClose: (code) => this.scheduleRetry(code),
    });
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private scheduleRetry(closeCode: number): void {
    this.disconnect();
    this.failureCount += 1;
    const delayMs =
      closeCode === UNAUTHENTICATED_CLOSE_CODE ? 0 : getRetryDelayMs(this.failureCount);
    this.retryTimer = setTimeout(this.requestSync, delayMs);
  }
}
