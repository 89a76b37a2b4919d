import type { SocketOptions } from '@/lib/services/sync';
import { MAX_BATCH_SIZE, type Schemas } from '@/lib/sync/apiTypes';
import { v4 as createUuid } from 'uuid';

import { FakeAccount } from './FakeAccount';
import { TEST_LOGIN_PREFIX } from './testLogin';

const RESTORE_ROUTE_PATTERN = /^POST \/backups\/(.+)\/restore$/;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface Subscriber extends SocketOptions {
  sessionToken: string;
}

/** The API in memory. e2e/apiContract.spec.ts runs the same tests against it and the real server. */
export class FakeServer {
  epoch = createUuid();
  maxBodyLength = 1024 * 1024;
  readonly accountsByEmail = new Map<string, FakeAccount>();
  readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly subscribers = new Set<Subscriber>();

  constructor(private readonly getTime = (): number => Date.now()) {}

  async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const body = await request.text();
    if (body.length > this.maxBodyLength) return new Response('Content Too Large', { status: 413 });
    if (route === 'POST /auth/google') return this.signIn(JSON.parse(body));

    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const account = this.accountsByToken.get(token);
    if (!account) return createErrorResponse(401, 'unauthenticated');
    if (route === 'POST /auth/refresh')
      return Response.json({ sessionToken: this.issueToken(account) });
    if (route === 'POST /auth/logout') return this.signOut(token);
    if (route === 'DELETE /account') return this.deleteAccount(account);
    if (route === 'PUT /entitlement') return this.linkPurchase(account, JSON.parse(body));

    if (!this.isPremium(account)) return createErrorResponse(403, 'entitlement_required');
    if (route === 'GET /sync/pull') return this.pullRecords(account, searchParams);
    if (route === 'POST /sync/push') return this.pushRecords(account, token, JSON.parse(body));
    if (route === 'GET /backups')
      return Response.json({ backups: account.backups.map(({ backup }) => backup) });
    if (route === 'POST /backups')
      return Response.json(account.createBackup('manual'), { status: 201 });

    const backupId = RESTORE_ROUTE_PATTERN.exec(route)?.[1];
    if (backupId) return this.restoreBackup(account, backupId);
    throw new Error(`FakeServer has no route "${route}"`);
  }

  /** Returns the function that unsubscribes. */
  addSubscriber(options: SocketOptions): () => void {
    const { sessionToken }: Schemas['SyncSubscribeMessage'] = JSON.parse(options.firstMessage);
    const subscriber = { ...options, sessionToken };
    this.subscribers.add(subscriber);
    subscriber.onMessage();
    return () => void this.subscribers.delete(subscriber);
  }

  private signIn({ idToken }: Schemas['SignInRequest']): Response {
    if (!idToken.startsWith(TEST_LOGIN_PREFIX)) return createErrorResponse(401, 'unauthenticated');
    const email = idToken.slice(TEST_LOGIN_PREFIX.length);
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email, this.getTime);
    this.accountsByEmail.set(email, account);
    return Response.json({ sessionToken: this.issueToken(account), userId: account.userId, email });
  }

  private issueToken(account: FakeAccount): string {
    const token = createUuid();
    this.accountsByToken.set(token, account);
    return token;
  }

  private signOut(token: string): Response {
    this.accountsByToken.delete(token);
    return new Response(null, { status: 204 });
  }

  private deleteAccount(account: FakeAccount): Response {
    const subscribers = this.listSubscribers(account);
    this.accountsByEmail.delete(account.email);
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account) this.accountsByToken.delete(token);
    }
    subscribers.forEach(({ onClose }) => onClose(UNAUTHENTICATED_CLOSE_CODE));
    return new Response(null, { status: 204 });
  }

  private linkPurchase(
    account: FakeAccount,
    { purchaseToken }: Schemas['EntitlementRequest'],
  ): Response {
    const [provider, productId, expiry, purchaseId] = purchaseToken.split(':');
    if (provider !== 'fake') return createErrorResponse(403, 'purchase_invalid');
    const owner = [...this.accountsByEmail.values()].find(({ purchaseIds }) =>
      purchaseIds.has(purchaseId),
    );
    if (owner && owner !== account) return createErrorResponse(409, 'purchase_already_linked');

    account.purchaseIds.add(purchaseId);
    account.premiumExpiresAt = Number(expiry);
    return Response.json({
      isPremium: this.isPremium(account),
      productId,
      expiresAt: account.premiumExpiresAt,
      checkedAt: this.getTime(),
    });
  }

  private isPremium(account: FakeAccount): boolean {
    return account.premiumExpiresAt > this.getTime();
  }

  private pullRecords(account: FakeAccount, query: URLSearchParams): Response {
    const since = Number(query.get('since'));
    const epoch = query.get('epoch') ?? this.epoch;
    if (epoch !== this.epoch || since > account.revision) return this.createResetResponse();
    return Response.json({ ...account.readPage(since), epoch, serverTime: this.getTime() });
  }

  private pushRecords(
    account: FakeAccount,
    token: string,
    { epoch, records }: Schemas['PushRequest'],
  ): Response {
    if (records.length > MAX_BATCH_SIZE) return createErrorResponse(422, 'invalid_request');
    if (epoch !== this.epoch) return this.createResetResponse();

    const previousRevision = account.revision;
    const results = records.map((record) => account.pushRecord(record));
    if (account.revision > previousRevision) this.notifySubscribers(account, token);
    return Response.json({ results });
  }

  private restoreBackup(account: FakeAccount, backupId: string): Response {
    const records = account.backups.find(({ backup }) => backup.id === backupId)?.records;
    if (!records) return createErrorResponse(404, 'backup_not_found');
    account.restoreRecords(records);
    this.notifySubscribers(account);
    return new Response(null, { status: 204 });
  }

  private listSubscribers(account: FakeAccount): Subscriber[] {
    return [...this.subscribers].filter(
      ({ sessionToken }) => this.accountsByToken.get(sessionToken) === account,
    );
  }

  private notifySubscribers(account: FakeAccount, originToken?: string): void {
    for (const { sessionToken, onMessage } of this.listSubscribers(account)) {
      if (sessionToken !== originToken) onMessage();
    }
  }

  private createResetResponse(): Response {
    return createErrorResponse(409, 'sync_reset_required', this.epoch);
  }
}

function createErrorResponse(status: number, code: Schemas['ErrorCode'], epoch?: string): Response {
  return Response.json({ code, message: code, epoch }, { status });
}
