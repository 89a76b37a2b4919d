import { buildCommitment } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { FakeAccount } from '@/dev/sync/FakeAccount';
import { commitments } from '@/lib/database/schema';
import { DAY_MS } from '@/lib/planning/date';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';
import { toSyncRecords } from '@/lib/sync/recordConversion';

import {
  editCommitment,
  findServerCommitment,
  finishSyncs,
  getAccount,
  getCommitment,
  launchDevice,
  launchSignedInDevice,
  launchTwoDevices,
  listNames,
  restartDevice,
  runThunk,
  waitForRequests,
} from '../../support/syncDevice';

/** 1 profile, 50 commitments and 1,200 occurrences: three batches. */
const THREE_BATCHES = generateRecords('2027-01', 50, 24);

describe('two devices', () => {
  it('gives a new phone every record', async () => {
    const [first, second] = await launchTwoDevices({ fixture: THREE_BATCHES });

    expect(second.store.getState().records).toEqual(first.store.getState().records);
  });

  it('delivers an edit without a resume', async () => {
    const [first, second] = await launchTwoDevices();

    editCommitment(first, 'Rent', { amountCents: 200_000 });
    await finishSyncs();

    expect(getCommitment(second, 'Rent').amountCents).toBe(200_000);
  });

  it('delivers a deletion', async () => {
    const [first, second] = await launchTwoDevices();

    await runThunk(first, deleteCommitment(getCommitment(first, 'Rent')));

    expect(listNames(second, 'commitments')).not.toContain('Rent');
  });

  it('keeps the later edit when the earlier one is pushed last', async () => {
    const [first, second] = await launchTwoDevices();
    first.network.setOnline(false);
    editCommitment(first, 'Rent', { note: 'earlier' });
    await finishSyncs();
    editCommitment(second, 'Rent', { note: 'later' });
    await finishSyncs();

    first.network.setOnline(true);
    await finishSyncs();

    expect([first, second].map((device) => getCommitment(device, 'Rent').note)).toEqual([
      'later',
      'later',
    ]);
  });

  it('adopts the first pushed of two edits with one updatedAt', async () => {
    const [first, second] = await launchTwoDevices();

    editCommitment(first, 'Rent', { note: 'first' });
    editCommitment(second, 'Rent', { note: 'second' });
    await finishSyncs();

    expect([first, second].map((device) => getCommitment(device, 'Rent').note)).toEqual([
      'first',
      'first',
    ]);
  });

  it('does not revive a purged commitment with an offline edit', async () => {
    const [first, second] = await launchTwoDevices();
    second.network.setOnline(false);
    await runThunk(first, deleteCommitment(getCommitment(first, 'Rent')));
    getAccount(first).purgeTombstones();
    editCommitment(second, 'Rent', { note: 'edited offline' });

    second.network.setOnline(true);
    await finishSyncs();

    expect(listNames(second, 'commitments')).not.toContain('Rent');
  });
});

describe('push', () => {
  it('keeps the offline queue across a restart', async () => {
    const device = await launchSignedInDevice();
    device.network.setOnline(false);
    editCommitment(device, 'Rent', { note: 'queued' });

    await restartDevice(device);
    await finishSyncs();

    expect(findServerCommitment(device, 'Rent')?.note).toBe('queued');
  });

  it('sends an edit that was made while its record was in flight', async () => {
    const device = await launchSignedInDevice();
    editCommitment(device, 'Rent', { note: 'sent' });
    await waitForRequests(device, '/sync/push');

    editCommitment(device, 'Rent', { note: 'edited in flight' });
    await finishSyncs();

    expect(findServerCommitment(device, 'Rent')?.note).toBe('edited in flight');
  });

  it('sends an edit that was made under a fast clock', async () => {
    const device = await launchSignedInDevice();
    jest.setSystemTime(Date.now() + DAY_MS);
    editCommitment(device, 'Rent', { note: 'fast clock' });
    jest.setSystemTime(Date.now() - DAY_MS);

    await finishSyncs();

    expect(findServerCommitment(device, 'Rent')?.note).toBe('fast clock');
  });

  it('halves the batch until the body fits', async () => {
    const device = await launchDevice();
    device.server.maxBodyLength = 2000;

    await runThunk(device, signIn());

    expect(getAccount(device).listRecords()).toHaveLength(12);
  });

  it('sends the rest of a batch that has a rejected record', async () => {
    const device = await launchSignedInDevice();

    editCommitment(device, 'Rent', { amountCents: 0 });
    editCommitment(device, 'Phone', { note: 'valid' });
    await finishSyncs();

    expect(findServerCommitment(device, 'Phone')?.note).toBe('valid');
  });

  it('sends a rejected record again after an edit', async () => {
    const device = await launchSignedInDevice();
    editCommitment(device, 'Rent', { amountCents: 0 });
    await finishSyncs();

    editCommitment(device, 'Rent', { amountCents: 1 });
    await finishSyncs();

    expect(findServerCommitment(device, 'Rent')?.amountCents).toBe(1);
  });

  it('stops naming a rejected commitment once it is deleted', async () => {
    const device = await launchSignedInDevice({
      fixture: { commitments: [buildCommitment({ amountCents: 0 })] },
    });

    await runThunk(device, deleteCommitment(getCommitment(device, 'Bill')));

    expect(device.store.getState().sync.rejectedNames).toEqual([]);
  });

  it('resends every record to a server that lost them under a new epoch', async () => {
    const device = await launchSignedInDevice();
    const account = getAccount(device);
    Object.assign(account, new FakeAccount(account.email, Date.now), { userId: account.userId });
    device.server.epoch = 'epoch-after-restore';

    await runThunk(device, resumeApp());

    expect(account.listRecords()).toHaveLength(12);
  });
});

describe('pull', () => {
  it('continues from the stored cursor after a restart', async () => {
    const { server } = await launchSignedInDevice({ fixture: THREE_BATCHES });
    const device = await launchDevice({ fixture: 'empty' }, server);
    void device.store.dispatch(signIn());
    await waitForRequests(device, '/sync/pull', 3);
    const readPage = jest.spyOn(getAccount(device), 'readPage');

    await restartDevice(device);
    await finishSyncs();

    expect(readPage).toHaveBeenNthCalledWith(1, 1000);
  });

  it('leaves the records in the store untouched when nothing changed', async () => {
    const device = await launchSignedInDevice();
    const { records } = device.store.getState();

    await runThunk(device, resumeApp());

    expect(device.store.getState().records).toBe(records);
  });

  it('leaves the records in the store untouched on the first sync of a new account', async () => {
    const device = await launchDevice();
    const { records } = device.store.getState();

    await runThunk(device, signIn());

    expect(device.store.getState().records).toBe(records);
  });

  it('removes a tombstone on receiving its marker', async () => {
    const device = await launchSignedInDevice({ fixture: { commitments: [buildCommitment()] } });
    await runThunk(device, deleteCommitment(getCommitment(device, 'Bill')));
    getAccount(device).purgeTombstones();

    await runThunk(device, resumeApp());

    expect(device.services.getDatabase().select().from(commitments).all()).toEqual([]);
  });

  it('stores nothing of a page that has an invalid record', async () => {
    const device = await launchSignedInDevice({ fixture: 'empty' });
    const records = toSyncRecords({ commitments: [buildCommitment({ dueDay: 32 })] });
    jest
      .spyOn(getAccount(device), 'readPage')
      .mockReturnValue({ records, cursor: 1, hasMore: false });

    await runThunk(device, resumeApp());

    expect(device.store.getState().sync.failure).toBe('incompatible');
    expect(device.services.getDatabase().select().from(commitments).all()).toEqual([]);
  });
});
