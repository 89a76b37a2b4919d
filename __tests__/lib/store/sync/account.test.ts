import { buildCommitment, buildProfile } from '@/dev/fixtures/builders';
import { DAY_MS } from '@/lib/planning/date';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { deleteAccount, signOut, switchAccount } from '@/lib/store/sync/accountThunks';
import { createBackup, fetchBackups, restoreBackup } from '@/lib/store/sync/backupThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';
import { selectSyncPhase } from '@/lib/store/sync/syncSelectors';
import { readSession, writeSession } from '@/lib/sync/session';

import {
  editCommitment,
  finishSyncs,
  getAccount,
  getCommitment,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  listNames,
  restartDevice,
  runThunk,
  type SyncDevice,
} from '../../../support/syncDevice';

describe('session', () => {
  it('does not store the ID token from Google', async () => {
    const { services } = await launchSignedInDevice();

    expect(await services.secureStorage.getItem('session')).not.toContain('test-login');
  });

  it('replaces a token that is over a week old', async () => {
    const device = await launchSignedInDevice();
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    await runThunk(device, resumeApp());

    const [, newToken] = device.server.accountsByToken.keys();
    expect(await readSession(device.services.secureStorage)).toMatchObject({
      sessionToken: newToken,
    });
  });

  it('is discarded when it outlived an uninstall', async () => {
    const device = await launchDevice({ fixture: undefined });
    await writeSession(device.services.secureStorage, {
      sessionToken: 'old',
      userId: 'old',
      email: 'old@example.com',
      issuedAt: 1,
    });

    await restartDevice(device);

    expect(await readSession(device.services.secureStorage)).toBeNull();
  });

  it('is read again on resume after secure storage failed at launch', async () => {
    const device = await launchSignedInDevice();
    device.scenario.secureStorage = 'failing';
    await restartDevice(device);
    device.scenario.secureStorage = 'working';

    await runThunk(device, resumeApp());

    expect(selectSyncPhase(device.store.getState())).toBe('synced');
  });

  it('is revoked by signing out', async () => {
    const device = await launchSignedInDevice();

    await runThunk(device, signOut());

    expect(device.server.accountsByToken.size).toBe(0);
  });

  it('can be signed out offline', async () => {
    const device = await launchSignedInDevice();
    device.network.setOnline(false);

    await runThunk(device, signOut());

    expect(await readSession(device.services.secureStorage)).toBeNull();
  });

  it('resumes without a question on signing in to the same account', async () => {
    const device = await launchSignedInDevice();
    await runThunk(device, signOut());

    await runThunk(device, signIn());

    expect(selectSyncPhase(device.store.getState())).toBe('synced');
  });
});

describe('signing in to another account', () => {
  async function signInToOtherAccount() {
    const profile = buildProfile({ name: 'Other' });
    const fixture = {
      profiles: [profile],
      commitments: [buildCommitment({ name: 'Gym', profileId: profile.id })],
    };
    const otherDevice = await launchSignedInDevice({
      fixture,
      scenario: { email: 'other@example.com' },
    });
    const device = await launchSignedInDevice({}, otherDevice.server);
    await runThunk(device, signOut());
    device.scenario.email = 'other@example.com';
    await runThunk(device, signIn());
    return { device, otherDevice };
  }

  it('uploads nothing before the answer, even after a restart', async () => {
    const { device } = await signInToOtherAccount();
    editCommitment(device, 'Rent', { note: 'private' });

    await restartDevice(device);
    await finishSyncs();

    expect(getAccount(device).listRecords()).toHaveLength(2);
  });

  it('adds the local data to the account on "copy"', async () => {
    const { device, otherDevice } = await signInToOtherAccount();

    await runThunk(device, switchAccount('copy'));

    expect(listNames(otherDevice, 'commitments')).toHaveLength(10);
  });

  it('leaves only the data of the account on "replace"', async () => {
    const { device } = await signInToOtherAccount();

    await runThunk(device, switchAccount('replace'));

    expect([listNames(device, 'profiles'), listNames(device, 'commitments')]).toEqual([
      ['Other'],
      ['Gym'],
    ]);
  });

  it('replaces nothing when the account cannot sync', async () => {
    const { device } = await signInToOtherAccount();
    device.network.refusalStatus = 403;

    await expect(runThunk(device, switchAccount('replace'))).rejects.toMatchObject({
      failure: 'lapsed',
    });

    expect(listNames(device, 'commitments')).toHaveLength(9);
  });
});

describe('deleteAccount', () => {
  it('signs the other devices out', async () => {
    const [first, second] = await launchTwoDevices();

    await runThunk(first, deleteAccount());

    expect(selectSyncPhase(second.store.getState())).toBe('off');
  });

  it('lets the same person upload everything to a new account', async () => {
    const device = await launchSignedInDevice();
    await runThunk(device, deleteAccount());

    await runThunk(device, signIn());

    expect(getAccount(device).listRecords()).toHaveLength(12);
  });
});

describe('backups', () => {
  async function restoreNewestBackup(device: SyncDevice) {
    const [backup] = await runThunk(device, fetchBackups());
    await runThunk(device, restoreBackup(backup.id));
  }

  it('bring a deleted commitment back on every device', async () => {
    const [first, second] = await launchTwoDevices();
    await runThunk(first, createBackup());
    await runThunk(second, deleteCommitment(getCommitment(second, 'Rent')));

    await restoreNewestBackup(first);

    expect(listNames(second, 'commitments')).toContain('Rent');
  });

  it('include an edit that was not yet pushed', async () => {
    const device = await launchSignedInDevice();
    editCommitment(device, 'Rent', { note: 'before the backup' });
    await runThunk(device, createBackup());
    editCommitment(device, 'Rent', { note: 'after the backup' });

    await restoreNewestBackup(device);

    expect(getCommitment(device, 'Rent').note).toBe('before the backup');
  });

  it('let a restore be undone without losing an edit that was not yet pushed', async () => {
    const device = await launchSignedInDevice();
    const backup = getAccount(device).createBackup('daily');
    editCommitment(device, 'Rent', { note: 'latest' });
    await runThunk(device, restoreBackup(backup.id));

    await restoreNewestBackup(device);

    expect(getCommitment(device, 'Rent').note).toBe('latest');
  });

  it('cannot be made offline', async () => {
    const device = await launchSignedInDevice();
    device.network.setOnline(false);

    await expect(runThunk(device, createBackup())).rejects.toMatchObject({ failure: 'offline' });
  });
});
