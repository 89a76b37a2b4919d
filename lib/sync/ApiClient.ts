import createClient, { type Client } from 'openapi-fetch';
import type { ZodType } from 'zod';

import type { ApiTransport } from '@/lib/services/sync';

import type { paths } from './api.generated';
import type { Backup, PullResponse, PushResult, Schemas, SyncRecord } from './apiTypes';
import { HttpError, SyncError } from './errors';
import { pullResponseSchema, pushResponseSchema } from './responseSchemas';

const REQUEST_TIMEOUT_MS = 30_000;
/** The server reads or rewrites the whole account before it responds. */
const BACKUP_TIMEOUT_MS = 180_000;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Every method rejects with a `SyncError`. */
export class ApiClient {
  private readonly client: Client<paths>;

  constructor(transport: ApiTransport, sessionToken?: string) {
    this.client = createClient<paths>({
      baseUrl: transport.baseUrl,
      fetch: (request) => transport.sendRequest(request),
      headers: sessionToken === undefined ? {} : { Authorization: `Bearer ${sessionToken}` },
    });
  }

  signIn(body: Schemas['SignInRequest']): Promise<Schemas['SignInResponse']> {
    return fetchData((signal) => this.client.POST('/auth/google', { body, signal }));
  }

  refreshSession(): Promise<Schemas['RefreshResponse']> {
    return fetchData((signal) => this.client.POST('/auth/refresh', { signal }));
  }

  async signOut(): Promise<void> {
    await fetchData((signal) => this.client.POST('/auth/logout', { signal }));
  }

  async deleteAccount(): Promise<void> {
    await fetchData((signal) => this.client.DELETE('/account', { signal }));
  }

  updateEntitlement(body: Schemas['EntitlementRequest']): Promise<Schemas['Entitlement']> {
    return fetchData((signal) => this.client.PUT('/entitlement', { body, signal }));
  }

  async pullRecords(since: number, epoch?: string): Promise<PullResponse> {
    const params = { query: { since, epoch } };
    const data = await fetchData((signal) => this.client.GET('/sync/pull', { params, signal }));
    return parseResponse(pullResponseSchema, data);
  }

  /** Resolves to one result for each of `records`, in their order. */
  async pushRecords(epoch: string, records: SyncRecord[]): Promise<PushResult[]> {
    const body = { epoch, records };
    const data = await fetchData((signal) => this.client.POST('/sync/push', { body, signal }));
    return parseResponse(pushResponseSchema, data).results;
  }

  async listBackups(): Promise<Backup[]> {
    const { backups } = await fetchData((signal) => this.client.GET('/backups', { signal }));
    return backups;
  }

  createBackup(): Promise<Backup> {
    return fetchData((signal) => this.client.POST('/backups', { signal }), BACKUP_TIMEOUT_MS);
  }

  async restoreBackup(id: string): Promise<void> {
    await fetchData(
      (signal) => this.client.POST('/backups/{id}/restore', { params: { path: { id } }, signal }),
      BACKUP_TIMEOUT_MS,
    );
  }
}

/** `timeoutMs` covers reading the body too. */
async function fetchData<Data>(
  sendRequest: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  // On Android, expo/fetch never settles the read of a body that an abort or a network error cuts off.
  const timeout = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`request exceeded timeoutMs ${timeoutMs}`)),
    );
  });
  const { data, error, response } = await Promise.race([sendRequest(controller.signal), timeout])
    .catch((cause: unknown) => {
      throw new SyncError('unreachable', 'request received no readable response', { cause });
    })
    .finally(() => clearTimeout(timer));

  if (!response.ok)
    throw new HttpError(response.status, typeof error === 'object' ? { ...error } : {});
  return data as Data;
}

function parseResponse<Data>(schema: ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new SyncError('incompatible', 'response does not match its schema', {
    cause: result.error,
  });
}
