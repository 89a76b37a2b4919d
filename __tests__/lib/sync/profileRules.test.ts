import { buildCommitment, buildProfile } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { createProfile, deleteProfile } from '@/lib/store/records/profileThunks';
import { selectIsFirstRun, selectProfiles } from '@/lib/store/selectors';
import { signIn } from '@/lib/store/sync/sessionThunks';
import { toSyncRecords } from '@/lib/sync/recordConversion';

import {
  finishSyncs,
  getAccount,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  listNames,
  restartDevice,
  runThunk,
  waitForRequests,
} from '../../support/syncDevice';

const LOCAL_PROFILE = buildProfile({ name: 'Local', createdAt: 2 });

describe('first sign-in', () => {
  it('drops an empty local profile when the account has one', async () => {
    const { server } = await launchSignedInDevice();

    const device = await launchSignedInDevice({ fixture: { profiles: [LOCAL_PROFILE] } }, server);

    expect(listNames(device, 'profiles')).toEqual(['Me']);
  });

  it('keeps an empty local profile when the account has none', async () => {
    const device = await launchSignedInDevice({ fixture: { profiles: [LOCAL_PROFILE] } });

    expect(listNames(device, 'profiles')).toEqual(['Local']);
  });

  it('keeps a local profile that has commitments', async () => {
    const { server } = await launchSignedInDevice();
    const commitments = [buildCommitment({ profileId: LOCAL_PROFILE.id })];

    const device = await launchSignedInDevice(
      { fixture: { profiles: [LOCAL_PROFILE], commitments } },
      server,
    );

    expect(listNames(device, 'profiles')).toEqual(['Me', 'Local']);
  });

  it('never shows the store a first run', async () => {
    const { server } = await launchSignedInDevice();
    const device = await launchDevice({ fixture: { profiles: [LOCAL_PROFILE] } }, server);
    const firstRunStates = new Set<boolean>();
    device.store.subscribe(() => firstRunStates.add(selectIsFirstRun(device.store.getState())));

    await runThunk(device, signIn());

    expect([...firstRunStates]).toEqual([false]);
  });
});

describe('later syncs', () => {
  it('keep a new profile that has no commitments', async () => {
    const [first, second] = await launchTwoDevices();

    await runThunk(
      first,
      createProfile({ name: 'Family', monthlyIncomeCents: null, currency: 'BRL' }),
    );

    expect(listNames(second, 'profiles')).toEqual(['Me', 'Family']);
  });

  it('undelete the last deleted profile when each device deleted one of two', async () => {
    const [first, second] = await launchTwoDevices({ fixture: 'twoProfiles' });
    const [me, family] = selectProfiles(first.store.getState());
    second.network.setOnline(false);
    await runThunk(first, deleteProfile(me));
    await runThunk(second, deleteProfile(family));

    second.network.setOnline(true);
    await finishSyncs();

    expect([first, second].map((device) => listNames(device, 'profiles'))).toEqual([
      ['Family'],
      ['Family'],
    ]);
  });

  it('create a profile when the only one was purged', async () => {
    const device = await launchSignedInDevice({ fixture: { profiles: [LOCAL_PROFILE] } });
    const [record] = toSyncRecords({ profiles: [LOCAL_PROFILE] });
    getAccount(device).pushRecord({ ...record, deletedAt: 2, isPurged: true, payload: null });

    await runThunk(device, resumeApp());

    expect(listNames(device, 'profiles')).toEqual(['Me']);
  });
});

describe('a restart between the page that deletes a profile and the page that brings the next', () => {
  async function restartBetweenPages() {
    const device = await launchSignedInDevice({ fixture: { profiles: [LOCAL_PROFILE] } });
    const { profiles, ...children } = generateRecords('2027-01', 25, 24);
    const records = [
      ...toSyncRecords({
        profiles: [{ ...LOCAL_PROFILE, updatedAt: 2, deletedAt: 2 }],
        ...children,
      }),
      ...toSyncRecords({ profiles }),
    ];
    records.forEach((record) => getAccount(device).pushRecord(record));
    device.store.dispatch(resumeApp());
    await waitForRequests(device, '/sync/pull', 2);
    await restartDevice(device);
    return device;
  }

  it('starts with the old profile', async () => {
    const device = await restartBetweenPages();

    expect(listNames(device, 'profiles')).toEqual(['Local']);
  });

  it('applies the deletion with the next sync', async () => {
    const device = await restartBetweenPages();

    await finishSyncs();

    expect(listNames(device, 'profiles')).toEqual(['Me']);
  });
});
