import { waitForever } from '@/dev/scenario';
import { createAppStore } from '@/lib/store';
import { loadStoredState, resumeApp, startApp } from '@/lib/store/lifecycleThunks';
import { refreshEntitlement } from '@/lib/store/premium/entitlementThunks';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';
import { selectSyncPhase } from '@/lib/store/sync/syncSelectors';

import {
  countRequests,
  countRows,
  editCommitment,
  findServerCommitment,
  finishSyncs,
  getAccount,
  getCommitment,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  runThunk,
} from '../../../support/syncDevice';

const HOUR_MS = 3_600_000;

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

describe('a second start on one store, as when Android re-creates the activity', () => {
  it('opens no second socket', async () => {
    const device = await launchSignedInDevice();

    await runThunk(device, startApp());

    expect(countRequests(device, '/sync/events')).toBe(1);
  });

  it('starts no second loop', async () => {
    const device = await launchSignedInDevice();
    await runThunk(device, startApp());
    device.network.requestedPaths.length = 0;

    await runThunk(device, resumeApp());

    expect(device.network.requestedPaths).toEqual(['/sync/pull']);
  });

  it('adds no second network listener', async () => {
    const device = await launchSignedInDevice();
    const addListener = jest.spyOn(device.network, 'addListener');

    await runThunk(device, startApp());

    expect(addListener).not.toHaveBeenCalled();
  });

  it('pulls as any launch does', async () => {
    const device = await launchSignedInDevice();
    device.network.requestedPaths.length = 0;

    await runThunk(device, startApp());

    expect(device.network.requestedPaths).toEqual(['/sync/pull']);
  });
});

describe('a pulled change', () => {
  it('re-plans reminders', async () => {
    const [first, second] = await launchTwoDevices();

    editCommitment(first, 'Car financing', { name: 'Motorcycle' });
    await finishSyncs();

    expect(JSON.stringify(second.services.reminderScheduler.listScheduledReminders())).toContain(
      'Motorcycle',
    );
  });

  it('refreshes the widget', async () => {
    const [first, second] = await launchTwoDevices();

    await runThunk(first, deleteCommitment(getCommitment(first, 'Rent')));

    expect(JSON.stringify(second.services.widget.content)).toContain('R$3,212.38');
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

  it('times out a response whose body ignores the abort signal', async () => {
    const device = await launchSignedInDevice();
    const response = new Response('{');
    jest.spyOn(response, 'text').mockImplementation(waitForever);
    jest.spyOn(device.network, 'sendRequest').mockResolvedValueOnce(response);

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
