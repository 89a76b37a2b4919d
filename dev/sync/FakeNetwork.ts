import type { ApiTransport, NetworkMonitor, SocketOptions } from '@/lib/services/sync';

import type { FakeServer } from './FakeServer';

/** One device's link to a `FakeServer`, with switches for latency, offline and refusal. */
export class FakeNetwork implements ApiTransport, NetworkMonitor {
  readonly baseUrl = 'https://api.invalid';
  /** The delay in each direction. */
  latencyMs = 1;
  /** When set, every request is answered with this status and does not reach the server. */
  refusalStatus: number | null = null;
  packetLoss: 'none' | 'requests' | 'responses' = 'none';
  /** The path of every request and socket, in order. */
  readonly requestedPaths: string[] = [];
  private isOnline = true;
  private readonly listeners: ((isOnline: boolean) => void)[] = [];

  constructor(readonly server: FakeServer) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  addListener(listener: (isOnline: boolean) => void): void {
    this.listeners.push(listener);
  }

  async sendRequest(request: Request): Promise<Response> {
    this.requestedPaths.push(new URL(request.url).pathname);
    await this.simulateTransfer('requests', request.signal);
    const response =
      this.refusalStatus === null
        ? await this.server.handleRequest(request)
        : new Response('Refused', { status: this.refusalStatus });
    await this.simulateTransfer('responses', request.signal);
    return response;
  }

  openSocket(path: string, options: SocketOptions): () => void {
    this.requestedPaths.push(path);
    return this.server.addSubscriber(options);
  }

  private async simulateTransfer(
    direction: 'requests' | 'responses',
    signal: AbortSignal,
  ): Promise<void> {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, this.latencyMs);
      signal.addEventListener('abort', () => reject(new Error('request was aborted')));
    });
    if (!this.isOnline) throw new Error('FakeNetwork is offline');
    if (this.packetLoss === direction) throw new Error(`packetLoss is "${direction}"`);
  }
}
