import { buildCommitment, buildOccurrence, buildProfile } from '@/dev/fixtures/builders';
import { DAY_MS } from '@/lib/planning/date';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { createProfile } from '@/lib/store/records/profileThunks';
import { signOut } from '@/lib/store/sync/accountThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';

import {
  countRows,
  editCommitment,
  findServerCommitment,
  getCommitment,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  restartDevice,
  runThunk,
  waitForRequests,
} from '../../../support/syncDevice';

const NEW_PROFILE = { name: 'New', monthlyIncomeCents: null, currency: 'BRL' };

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

  it('sends no request for the next person who uses the phone', async () => {
    const [first, second] = await launchTwoDevices();
    await runThunk(first, deleteAllData());
    first.network.requestedPaths.length = 0;

    await runThunk(first, createProfile(NEW_PROFILE));
    editCommitment(second, 'Rent', { note: 'remote' });
    await runThunk(first, resumeApp());

    expect(first.network.requestedPaths).toEqual([]);
  });

  it('lets the next sign-in bring the cloud copy back', async () => {
    const device = await launchSignedInDevice();
    const expectedRecords = device.store.getState().records;
    await runThunk(device, deleteAllData());
    await runThunk(device, createProfile(NEW_PROFILE));

    await runThunk(device, signIn());

    expect(device.store.getState().records).toEqual(expectedRecords);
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
