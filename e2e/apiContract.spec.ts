import { randomUUID } from 'node:crypto';

import { buildCommitment, buildPayment, buildProfile } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { buildHousehold } from '@/dev/fixtures/household';
import { FakeNetwork } from '@/dev/sync/FakeNetwork';
import { FakeServer } from '@/dev/sync/FakeServer';
import { createApiTransport } from '@/lib/device/apiTransport';
import { DAY_MS } from '@/lib/planning/date';
import type { Commitment } from '@/lib/planning/records';
import type { ApiTransport } from '@/lib/services/sync';
import { ApiClient } from '@/lib/sync/ApiClient';
import { toSyncRecords } from '@/lib/sync/recordConversion';

import { test as base } from './support/apiServer';
import { expect } from './support/test';

const TESTS_BY_SERVER = {
  'in-memory server': base.extend<{ transport: ApiTransport }>({
    transport: new FakeNetwork(new FakeServer()),
  }),
  'real server': base.extend<{ transport: ApiTransport }>({
    transport: ({ apiUrl }, provideFixture) => provideFixture(createApiTransport(apiUrl)),
  }),
};

function buildPurchase(expiresAt = Date.now() + DAY_MS) {
  return {
    billingProvider: 'fake',
    purchaseToken: `fake:folga_premium_yearly:${expiresAt}:${randomUUID()}`,
  };
}

function buildRecord(overrides?: Partial<Commitment>) {
  return toSyncRecords({ commitments: [buildCommitment(overrides)] })[0];
}

async function signIn(transport: ApiTransport, email = `${randomUUID()}@example.com`) {
  const session = await new ApiClient(transport).signIn({
    idToken: `test-login:${email}`,
    locale: 'en',
  });
  return { ...session, api: new ApiClient(transport, session.sessionToken) };
}

async function signInSubscriber(transport: ApiTransport) {
  const account = await signIn(transport);
  await account.api.updateEntitlement(buildPurchase());
  const { epoch } = await account.api.pullRecords(0);
  return { ...account, epoch };
}

for (const [serverName, test] of Object.entries(TESTS_BY_SERVER)) {
  test.describe(`${serverName}: accounts`, () => {
    test('refuses an invalid ID token', async ({ transport }) => {
      const request = new ApiClient(transport).signIn({ idToken: 'invalid', locale: 'en' });

      await expect(request).rejects.toMatchObject({ status: 401 });
    });

    test('accepts a refreshed token', async ({ transport }) => {
      const { api } = await signInSubscriber(transport);

      const { sessionToken } = await api.refreshSession();

      expect(await new ApiClient(transport, sessionToken).listBackups()).toEqual([]);
    });

    test('refuses a token after its sign-out', async ({ transport }) => {
      const { api } = await signInSubscriber(transport);

      await api.signOut();

      await expect(api.pullRecords(0)).rejects.toMatchObject({ status: 401 });
    });

    test('refuses to sync with an expired purchase', async ({ transport }) => {
      const { api } = await signIn(transport);

      await api.updateEntitlement(buildPurchase(Date.now() - DAY_MS));

      await expect(api.pullRecords(0)).rejects.toMatchObject({ status: 403 });
    });

    test('refuses the purchase of another account', async ({ transport }) => {
      const [owner, other] = [await signIn(transport), await signIn(transport)];
      const purchase = buildPurchase();
      await owner.api.updateEntitlement(purchase);

      await expect(other.api.updateEntitlement(purchase)).rejects.toMatchObject({
        failure: 'purchaseLinked',
      });
    });

    test('creates a new account after a deletion', async ({ transport }) => {
      const { api, email, userId } = await signIn(transport);

      await api.deleteAccount();

      expect((await signIn(transport, email)).userId).not.toBe(userId);
    });
  });

  test.describe(`${serverName}: records`, () => {
    test('returns pushed records unchanged to another sign-in', async ({ transport }) => {
      const { api, epoch, email } = await signInSubscriber(transport);
      const records = toSyncRecords(buildHousehold('2027-01'));
      await api.pushRecords(epoch, records);

      const otherDevice = await signIn(transport, email);

      expect((await otherDevice.api.pullRecords(0)).records).toEqual(records);
    });

    for (const [updatedAt, expectedNote] of [
      [9, 'stored'],
      [10, 'stored'],
      [11, 'pushed'],
    ] as const) {
      test(`keeps the ${expectedNote} version when updatedAt ${updatedAt} meets 10`, async ({
        transport,
      }) => {
        const { api, epoch } = await signInSubscriber(transport);
        await api.pushRecords(epoch, [buildRecord({ updatedAt: 10, note: 'stored' })]);

        const results = await api.pushRecords(epoch, [buildRecord({ updatedAt, note: 'pushed' })]);

        expect(results).toMatchObject([{ record: { payload: { note: expectedNote } } }]);
      });
    }

    test('rejects bad records one by one', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);
      const records = [{ dueDay: 32 }, { updatedAt: Date.now() + DAY_MS }, {}].map(buildRecord);

      expect(await api.pushRecords(epoch, records)).toMatchObject([
        { code: 'invalid_record' },
        { code: 'timestamp_in_future' },
        { status: 'stored' },
      ]);
    });

    test('rejects a month that the app would refuse to pull', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);

      const results = await api.pushRecords(epoch, [buildRecord({ startMonth: '1970-01' })]);

      expect(results).toMatchObject([{ code: 'invalid_record' }]);
    });

    test('splits 501 records into two pages', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);
      const records = toSyncRecords(generateRecords('2027-01', 20, 24));
      await api.pushRecords(epoch, records.slice(0, 500));
      await api.pushRecords(epoch, records.slice(500));

      const firstPage = await api.pullRecords(0, epoch);
      const lastPage = await api.pullRecords(firstPage.cursor, epoch);

      expect(firstPage.hasMore).toBe(true);
      expect(lastPage).toMatchObject({ records: [records[500]], hasMore: false });
    });

    test('answers a cursor that is ahead with its epoch', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);

      await expect(api.pullRecords(1, epoch)).rejects.toMatchObject({ body: { epoch } });
    });

    test('answers a push under another epoch with its own', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);

      await expect(api.pushRecords(randomUUID(), [])).rejects.toMatchObject({ body: { epoch } });
    });

    test('refuses a body over 1 MB', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);
      const record = buildRecord({ note: 'x'.repeat(1_100_000) });

      await expect(api.pushRecords(epoch, [record])).rejects.toMatchObject({ status: 413 });
    });
  });

  test.describe(`${serverName}: backups`, () => {
    test('undoes what came after the restored backup', async ({ transport }) => {
      const { api, epoch } = await signInSubscriber(transport);
      await api.pushRecords(epoch, toSyncRecords({ profiles: [buildProfile()] }));
      const backup = await api.createBackup();
      const commitments = [buildCommitment()];
      const occurrences = [buildPayment(commitments[0], '2027-01')];
      await api.pushRecords(epoch, toSyncRecords({ commitments, occurrences }));

      await api.restoreBackup(backup.id);

      expect((await api.pullRecords(0)).records).toMatchObject([
        { type: 'profile', deletedAt: null },
        { type: 'commitment', deletedAt: expect.any(Number) },
        { type: 'occurrence', deletedAt: null, payload: { status: null } },
      ]);
    });

    test('backs up the present before a restore', async ({ transport }) => {
      const { api } = await signInSubscriber(transport);

      await api.restoreBackup((await api.createBackup()).id);

      expect(await api.listBackups()).toMatchObject([
        { kind: 'before_restore' },
        { kind: 'manual' },
      ]);
    });

    test('refuses to restore an unknown backup', async ({ transport }) => {
      const { api } = await signInSubscriber(transport);

      await expect(api.restoreBackup(randomUUID())).rejects.toMatchObject({
        failure: 'backupMissing',
      });
    });
  });
}
