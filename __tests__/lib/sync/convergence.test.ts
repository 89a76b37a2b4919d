import * as fc from 'fast-check';

import { buildCommitment, buildOccurrence } from '@/dev/fixtures/builders';
import { FakeServer } from '@/dev/sync/FakeServer';
import * as schema from '@/lib/database/schema';
import { DAY_MS } from '@/lib/planning/date';
import type { RecordSet } from '@/lib/planning/records';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { commitChanges } from '@/lib/store/records/commitChanges';
import { toRecordSet } from '@/lib/sync/recordConversion';

import {
  getAccount,
  launchSignedInDevice,
  restartDevice,
  type SyncDevice,
} from '../../support/syncDevice';

const HISTORY_COUNT = 20;
const DEVICE_COUNT = 3;
/** Steps last up to 700 ms, so many fall while a request is in flight. */
const LATENCY_MS = 100;
/** After a write, an idle device waits 300 ms and pulls for 200 ms before it pushes. */
const PUSH_IN_FLIGHT_DELAY_MS = 550;
const MONTH = '2027-01';
/** Planning reminders after every change would take longer than the syncs. */
const DEVICE_OPTIONS = { fixture: 'empty', scenario: { notifications: 'denied' } } as const;

const COMMITMENTS = Array.from({ length: 6 }, (_, index) =>
  buildCommitment({ name: `Bill ${index}` }),
);
const OCCURRENCES = COMMITMENTS.map((commitment) => buildOccurrence(commitment, MONTH));
const RECORDS = [...COMMITMENTS, ...OCCURRENCES];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('write', 'write', 'write', 'delete') },
    { weight: 2, arbitrary: fc.constantFrom('reconnect') },
    {
      weight: 2,
      arbitrary: fc.constantFrom('goOffline', 'dropRequests', 'dropResponses', 'restart'),
    },
  ),
  record: fc.constantFrom(...RECORDS),
  durationMs: fc.nat(700),
});
const editDuringPushArbitrary = stepArbitrary.map((step): Step[] => [
  { ...step, action: 'write', durationMs: PUSH_IN_FLIGHT_DELAY_MS },
  { ...step, action: 'write' },
]);
const historyArbitrary = fc
  .array(fc.oneof({ weight: 4, arbitrary: stepArbitrary }, editDuringPushArbitrary), {
    minLength: 15,
    maxLength: 40,
  })
  .map((steps) => steps.flat());
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 45_000, -45_000, 9 * DAY_MS, -9 * DAY_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Maps each record's id to its amount. Every write uses a new amount, which identifies it. */
function mapAmounts({ commitments, occurrences }: Omit<RecordSet, 'profiles'>) {
  return new Map<string, number | null>([
    ...commitments.map(({ id, amountCents }) => [id, amountCents] as const),
    ...occurrences.map(({ id, overrideAmountCents }) => [id, overrideAmountCents] as const),
  ]);
}

/** Includes tombstones. */
function mapRowAmounts({ services }: SyncDevice) {
  const database = services.getDatabase();
  return mapAmounts({
    commitments: database.select().from(schema.commitments).all(),
    occurrences: database.select().from(schema.occurrences).all(),
  });
}

function mapStoreAmounts({ store }: SyncDevice) {
  const { commitments, occurrenceIndex } = store.getState().records;
  const occurrences = Object.values(occurrenceIndex[MONTH] ?? {}).filter(
    (record) => record !== undefined,
  );
  return mapAmounts({ commitments, occurrences });
}

function writeRecord({ store }: SyncDevice, { action, record }: Step, amountCents: number) {
  const deletedAt = action === 'delete' ? Date.now() : null;
  const records =
    'month' in record
      ? { occurrences: [{ ...record, overrideAmountCents: amountCents }] }
      : { commitments: [{ ...record, amountCents, deletedAt }] };
  store.dispatch(commitChanges({ records }));
}

async function changeConnection(device: SyncDevice, action: Step['action']) {
  if (action === 'goOffline') device.network.setOnline(false);
  if (action === 'dropRequests') device.network.packetLoss = 'requests';
  if (action === 'dropResponses') device.network.packetLoss = 'responses';
  if (action === 'restart') await restartDevice(device);
  if (action === 'reconnect') {
    device.network.packetLoss = 'none';
    device.network.setOnline(true);
    device.store.dispatch(resumeApp());
  }
  device.network.latencyMs = LATENCY_MS;
}

async function reconnectDevices(devices: SyncDevice[]) {
  for (const device of devices) await changeConnection(device, 'reconnect');
  await jest.advanceTimersByTimeAsync(10_000);
}

async function runHistory(steps: Step[], clockSkewsMs: number[]) {
  // setSystemTime does not move performance.now, which therefore gives the server the true time.
  const startMs = Date.UTC(2027, 0, 15) - Math.round(performance.now());
  const getTrueTime = () => startMs + Math.round(performance.now());
  const server = new FakeServer(getTrueTime);
  const devices: SyncDevice[] = [];
  while (devices.length < DEVICE_COUNT)
    devices.push(await launchSignedInDevice(DEVICE_OPTIONS, server));
  await reconnectDevices(devices);

  const lastAmounts = new Map<string, number>();
  const conflictedIds = new Set<string>();
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const { id } = step.record;
    // The devices share one Date, so the others see their clock jump, as after a manual change.
    jest.setSystemTime(getTrueTime() + clockSkewsMs[step.deviceIndex]);
    if (step.action === 'write' || step.action === 'delete') {
      const hasSeenLastWrite = mapRowAmounts(device).get(id) === lastAmounts.get(id);
      if (!hasSeenLastWrite) conflictedIds.add(id);
      writeRecord(device, step, stepIndex + 1);
      lastAmounts.set(id, stepIndex + 1);
    } else {
      await changeConnection(device, step.action);
    }
    await jest.advanceTimersByTimeAsync(step.durationMs);
  }
  await reconnectDevices(devices);

  const serverRecords = toRecordSet(getAccount(devices[0]).listRecords());
  const unconflictedAmounts = [...lastAmounts].filter(([id]) => !conflictedIds.has(id));
  return { devices, serverRecords, unconflictedAmounts };
}

describe('three devices with wrong clocks, packet loss and restarts', () => {
  it('converge on records that hold every change without a conflict', async () => {
    const property = fc.asyncProperty(
      historyArbitrary,
      clockSkewsArbitrary,
      async (steps, clockSkewsMs) => {
        const { devices, serverRecords, unconflictedAmounts } = await runHistory(
          steps,
          clockSkewsMs,
        );

        const serverAmounts = mapAmounts(serverRecords);
        const commitments = serverRecords.commitments.filter(({ deletedAt }) => deletedAt === null);
        const liveAmounts = mapAmounts({ ...serverRecords, commitments });
        expect([...serverAmounts]).toEqual(expect.arrayContaining(unconflictedAmounts));
        for (const device of devices) {
          expect(mapRowAmounts(device)).toEqual(serverAmounts);
          expect(mapStoreAmounts(device)).toEqual(liveAmounts);
        }
      },
    );

    // Shrinking a failure would replay hundreds of histories and outlast the test's timeout.
    await fc.assert(property, { numRuns: HISTORY_COUNT, endOnFailure: true });
  });
});
