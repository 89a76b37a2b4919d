import type { SqlJsStatic } from 'sql.js';

import { createFakeServices, makeSubscriber } from '@/dev/fakeServices';
import { loadFixture, type FixtureName } from '@/dev/fixtures';
import { buildProfile } from '@/dev/fixtures/builders';
import { createMemoryStore } from '@/dev/keyValueStore';
import { createScenario, type Scenario } from '@/dev/scenario';
import { createDatabaseGetter } from '@/dev/sqlJsDatabase';
import type { RecordSet } from '@/lib/planning/records';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store';
import { startApp } from '@/lib/store/lifecycleThunks';

const sqlJsPromise: Promise<SqlJsStatic> = jest.requireActual('sql.js/dist/sql-wasm.js')();

export interface DeviceOptions {
  /** Records get the default profile unless they name their own. With none, the app is on its first run. */
  fixture?: FixtureName | Partial<RecordSet>;
  isPremium?: boolean;
  scenario?: Partial<Scenario>;
}

/** Creates fake services over a real, in-memory SQLite database. */
export async function createTestDevice({
  fixture,
  isPremium,
  scenario: switches,
}: DeviceOptions = {}) {
  const scenario = createScenario();
  const connection = new (await sqlJsPromise).Database();
  const services = createFakeServices(
    scenario,
    createMemoryStore(),
    createDatabaseGetter(connection, scenario),
  );

  if (fixture) {
    const emptyRecords = { profiles: [buildProfile()], commitments: [], occurrences: [] };
    await loadFixture(
      services.getDatabase(),
      typeof fixture === 'string' ? fixture : { ...emptyRecords, ...fixture },
    );
  }
  if (isPremium) await makeSubscriber(services);
  Object.assign(scenario, switches);
  return { services, scenario, connection };
}

/** Starts a new store on `services`. Calling it again is a restart of the app. */
export async function launchStore(services: Services) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

export async function createTestStore(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  return { ...device, store: await launchStore(device.services) };
}
