import { FakeNetwork } from '@/dev/sync/FakeNetwork';
import { FakeServer } from '@/dev/sync/FakeServer';
import { createFakeSyncServices } from '@/dev/sync/fakeSyncServices';
import { commitments, occurrences, profiles, syncState } from '@/lib/database/schema';
import type { Commitment } from '@/lib/planning/records';
import type { AppStore } from '@/lib/store';
import { commitChanges } from '@/lib/store/records/commitChanges';
import { signIn } from '@/lib/store/sync/sessionThunks';
import type { AppThunk } from '@/lib/store/types';
import { toRecordSet } from '@/lib/sync/recordConversion';

import { createTestDevice, launchStore, type DeviceOptions } from './testApp';

export type SyncDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Long enough for a push and the pulls that it causes, and shorter than the first retry. */
export async function finishSyncs() {
  await jest.advanceTimersByTimeAsync(2000);
}

/** By default a subscriber with the household fixture. */
export async function createSyncDevice(options?: DeviceOptions, server = new FakeServer()) {
  const device = await createTestDevice({ fixture: 'household', isPremium: true, ...options });
  const network = new FakeNetwork(server);
  device.services.sync = createFakeSyncServices(device.scenario, network);
  return { ...device, network, server };
}

export async function launchDevice(options?: DeviceOptions, server?: FakeServer) {
  const device = await createSyncDevice(options, server);
  return { ...device, store: await launchStore(device.services) };
}

export async function launchSignedInDevice(options?: DeviceOptions, server?: FakeServer) {
  const device = await launchDevice(options, server);
  await runThunk(device, signIn());
  return device;
}

/** The second device is a new phone that has received the first one's data. */
export async function launchTwoDevices(options?: DeviceOptions) {
  const first = await launchSignedInDevice(options);
  return [first, await launchSignedInDevice({ fixture: 'empty' }, first.server)];
}

/** The old store goes offline for good, which drops its requests in flight as a killed process would. */
export async function restartDevice(device: SyncDevice) {
  device.network.setOnline(false);
  device.network = new FakeNetwork(device.server);
  device.services = {
    ...device.services,
    sync: createFakeSyncServices(device.scenario, device.network),
  };
  device.store = await launchStore(device.services);
}

export async function runThunk<Result>({ store }: { store: AppStore }, thunk: AppThunk<Result>) {
  const [result] = await Promise.all([store.dispatch(thunk), finishSyncs()]);
  return result;
}

export function getCommitment({ store }: { store: AppStore }, name: string) {
  const commitment = store.getState().records.commitments.find((record) => record.name === name);
  if (!commitment) throw new Error(`store has no commitment named "${name}"`);
  return commitment;
}

export function editCommitment(
  device: { store: AppStore },
  name: string,
  changes: Partial<Commitment>,
) {
  const commitment = { ...getCommitment(device, name), ...changes };
  device.store.dispatch(commitChanges({ records: { commitments: [commitment] } }));
}

export function listNames({ store }: { store: AppStore }, recordType: 'profiles' | 'commitments') {
  return store.getState().records[recordType].map(({ name }) => name);
}

export function getAccount({ server, scenario }: SyncDevice) {
  const account = server.accountsByEmail.get(scenario.email);
  if (!account) throw new Error(`server has no account for "${scenario.email}"`);
  return account;
}

export function findServerCommitment(device: SyncDevice, name: string) {
  return toRecordSet(getAccount(device).listRecords()).commitments.find(
    (record) => record.name === name,
  );
}

export function countRows({ services }: SyncDevice) {
  const [profileCount, commitmentCount, occurrenceCount, stateCount] = [
    profiles,
    commitments,
    occurrences,
    syncState,
  ].map((table) => services.getDatabase().select().from(table).all().length);
  return { profileCount, commitmentCount, occurrenceCount, stateCount };
}

export function countRequests({ network }: SyncDevice, path: string) {
  return network.requestedPaths.filter((requestedPath) => requestedPath === path).length;
}

/** Advances time until `requestCount` more requests for `path` have started. The last one is then in flight. */
export async function waitForRequests(device: SyncDevice, path: string, requestCount = 1) {
  const expectedCount = countRequests(device, path) + requestCount;
  for (let elapsedMs = 0; countRequests(device, path) < expectedCount; elapsedMs += 1) {
    if (elapsedMs > 2000)
      throw new Error(`device did not send ${requestCount} requests for ${path}`);
    await jest.advanceTimersByTimeAsync(1);
  }
}
