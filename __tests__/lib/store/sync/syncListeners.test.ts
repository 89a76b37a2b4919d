import { buildCommitment, buildOccurrence, buildProfile } from '@/dev/fixtures/builders';
import { commitments, occurrences, profiles, syncState } from '@/lib/database/schema';
import { DAY_MS } from '@/lib/planning/date';
import { createAppStore } from '@/lib/store';
import { loadStoredState, resumeApp } from '@/lib/store/lifecycleThunks';
import { refreshEntitlement } from '@/lib/store/premium/entitlementThunks';
import { deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { signOut } from '@/lib/store/sync/accountThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';
import { selectSyncPhase } from '@/lib/store/sync/syncSelectors';

import {
  countRequests,
  editCommitment,
  findServerCommitment,
  finishSyncs,
  getAccount,
  getCommitment,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  restartDevice,
  runThunk,
  waitForRequests,
  type SyncDevice,
} from '../../../support/syncDevice';

const HOUR_MS = 3_600_000;

function countRows({ services }: SyncDevice) {
  const [profileCount, commitmentCount, occurrenceCount, stateCount] = [
    profiles,
    commitments,
    occurrences,
    syncState,
  ].map((table) => services.getDatabase().select().from(table).all().length);
  return { profileCount, commitmentCount, occurrenceCount, stateCount };
}

describe('when a sync runs', () => {
  it.each([true, false])(
    'sends no request for a user who never turns sync on (isPremium %s)',
    async (isPremium) => {
      const device = await launchDevice({ isPremium });

      editCommitment(device, 'Rent', { note: 'local' });
      device.store.dispatch(resumeApp());
      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(device.network.requestedPaths).toEqual([]);
    },
  );

  it('sends no request from the store of the widget', async () => {
    const device = await launchSignedInDevice();
    device.network.requestedPaths.length = 0;

    await runThunk({ store: createAppStore(device.services) }, loadStoredState());

    expect(device.network.requestedPaths).toEqual([]);
  });

  it('sends no request while offline', async () => {
    const device = await launchSignedInDevice();
    device.network.setOnline(false);
    device.network.requestedPaths.length = 0;

    editCommitment(device, 'Rent', { note: 'queued' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.network.requestedPaths).toEqual([]);
  });

  it('pulls on resume', async () => {
    const device = await launchSignedInDevice();
    device.network.requestedPaths.length = 0;

    await runThunk(device, resumeApp());

    expect(device.network.requestedPaths).toEqual(['/sync/pull']);
  });

  it('pushes a burst of edits in one request', async () => {
    const device = await launchSignedInDevice();
    device.network.requestedPaths.length = 0;

    editCommitment(device, 'Rent', { note: 'one' });
    editCommitment(device, 'Phone', { note: 'two' });
    await finishSyncs();

    expect(device.network.requestedPaths).toEqual(['/sync/pull', '/sync/push']);
  });

  it('opens a lost socket again after 30 s', async () => {
    const device = await launchDevice();
    const openSocket = jest.spyOn(device.network, 'openSocket');
    await runThunk(device, signIn());

    openSocket.mock.calls[0][1].onClose(1006);
    await jest.advanceTimersByTimeAsync(31_000);

    expect(countRequests(device, '/sync/events')).toBe(2);
  });
});

describe('failures', () => {
  it.each([429, 503])('retries status %i after 30 s, 2 min, then every 10 min', async (status) => {
    const device = await launchSignedInDevice();
    const requestTimesMs: number[] = [];
    jest.spyOn(device.network, 'sendRequest').mockImplementation(async () => {
      requestTimesMs.push(Date.now());
      return new Response('', { status });
    });

    device.store.dispatch(resumeApp());
    await jest.advanceTimersByTimeAsync(HOUR_MS / 2);

    const delaysSeconds = requestTimesMs
      .slice(1)
      .map((timeMs, index) => Math.floor((timeMs - requestTimesMs[index]) / 1000));
    expect(delaysSeconds).toEqual([30, 120, 600, 600]);
  });

  it('times a request out after 30 s', async () => {
    const device = await launchSignedInDevice();
    device.network.latencyMs = HOUR_MS;

    device.store.dispatch(resumeApp());
    await jest.advanceTimersByTimeAsync(31_000);

    expect(device.store.getState().sync.failure).toBe('unreachable');
  });

  it('reports a database that cannot be written', async () => {
    const device = await launchSignedInDevice();
    device.scenario.database = 'readOnly';

    await runThunk(device, resumeApp());

    expect(device.store.getState().sync.failure).toBe('storage');
  });

  it('forgets the session on a 401', async () => {
    const device = await launchSignedInDevice();
    device.network.refusalStatus = 401;

    await runThunk(device, resumeApp());

    expect(selectSyncPhase(device.store.getState())).toBe('off');
    expect(await device.services.secureStorage.getItem('session')).toBeNull();
  });

  it.each([401, 403])('leaves local data untouched on a %i', async (status) => {
    const device = await launchSignedInDevice();
    device.network.refusalStatus = status;

    await runThunk(device, resumeApp());

    expect(countRows(device)).toMatchObject({
      profileCount: 1,
      commitmentCount: 9,
      occurrenceCount: 2,
    });
  });

  it('stops after a 403 that the purchase does not lift', async () => {
    const device = await launchSignedInDevice();
    device.network.refusalStatus = 403;
    await runThunk(device, resumeApp());
    device.network.requestedPaths.length = 0;

    editCommitment(device, 'Rent', { note: 'queued' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.network.requestedPaths).toEqual([]);
  });
});

describe('subscription', () => {
  it('recovers from a 403 by sending the purchase again', async () => {
    const device = await launchSignedInDevice();
    getAccount(device).premiumExpiresAt = 0;

    await runThunk(device, resumeApp());

    expect(selectSyncPhase(device.store.getState())).toBe('synced');
  });

  it.each(['unavailable', 'hang'] as const)(
    'does not conclude a lapse when scenario.store is "%s"',
    async (storeState) => {
      const device = await launchSignedInDevice();
      getAccount(device).premiumExpiresAt = 0;
      device.scenario.store = storeState;

      device.store.dispatch(resumeApp());
      await jest.advanceTimersByTimeAsync(20_000);

      expect(device.store.getState().sync.failure).toBe('storeUnreachable');
    },
  );

  it('reports a purchase that another account owns', async () => {
    const owner = await launchSignedInDevice({ scenario: { email: 'owner@example.com' } });
    getAccount(owner).purchaseIds.add('tester@example.com');

    const device = await launchSignedInDevice({}, owner.server);

    expect(device.store.getState().sync.failure).toBe('purchaseLinked');
  });

  it('pushes the edits made during a lapse after the renewal', async () => {
    const device = await launchSignedInDevice();
    device.scenario.subscription = 'lapsed';
    await runThunk(device, refreshEntitlement());
    editCommitment(device, 'Rent', { note: 'during the lapse' });
    await finishSyncs();
    expect(findServerCommitment(device, 'Rent')?.note).toBeNull();

    device.scenario.subscription = 'current';
    await runThunk(device, refreshEntitlement());

    expect(findServerCommitment(device, 'Rent')?.note).toBe('during the lapse');
  });
});

describe('deleting all data', () => {
  it.each(['/sync/pull', '/sync/push'])('writes nothing from a %s in flight', async (path) => {
    const [first, second] = await launchTwoDevices();
    editCommitment(second, 'Phone', { note: 'remote' });
    await waitForRequests(second, '/sync/push');
    editCommitment(first, 'Rent', { note: 'local' });
    await waitForRequests(first, path);

    await runThunk(first, deleteAllData());

    expect(countRows(first)).toEqual({
      profileCount: 0,
      commitmentCount: 0,
      occurrenceCount: 0,
      stateCount: 0,
    });
  });

  it('revokes the session', async () => {
    const device = await launchSignedInDevice();

    await runThunk(device, deleteAllData());

    expect(device.server.accountsByToken.size).toBe(0);
  });

  it('leaves the cloud copy', async () => {
    const device = await launchSignedInDevice();

    await runThunk(device, deleteAllData());

    expect(findServerCommitment(device, 'Rent')?.deletedAt).toBeNull();
  });
});

describe('local tombstones', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])(
    'on a device that never synced, a commitment deleted %i days ago leaves %i of each row',
    async (ageDays, rowCount) => {
      const commitment = buildCommitment({ deletedAt: Date.now() - ageDays * DAY_MS });

      const device = await launchDevice({
        fixture: {
          commitments: [commitment],
          occurrences: [buildOccurrence(commitment, '2027-01')],
        },
      });

      expect(countRows(device)).toMatchObject({
        commitmentCount: rowCount,
        occurrenceCount: rowCount,
      });
    },
  );

  it('purges an expired profile with its descendants', async () => {
    const profile = buildProfile({ name: 'Old', deletedAt: Date.now() - 30 * DAY_MS });
    const commitment = buildCommitment({ profileId: profile.id });

    const device = await launchDevice({
      fixture: {
        profiles: [buildProfile(), profile],
        commitments: [commitment],
        occurrences: [buildOccurrence(commitment, '2027-01')],
      },
    });

    expect(countRows(device)).toMatchObject({
      profileCount: 1,
      commitmentCount: 0,
      occurrenceCount: 0,
    });
  });

  it('keeps an old tombstone on a device that has synced', async () => {
    const device = await launchSignedInDevice();
    await runThunk(device, signOut());
    await runThunk(device, deleteCommitment(getCommitment(device, 'Rent')));
    jest.setSystemTime(Date.now() + 40 * DAY_MS);

    await restartDevice(device);

    expect(countRows(device).commitmentCount).toBe(9);
  });
});
