import type { SyncServices } from '@/lib/services/sync';

import type { Scenario } from '../scenario';
import { FakeNetwork } from './FakeNetwork';
import { FakeServer } from './FakeServer';
import { createTestLogin } from './testLogin';

/** Syncs with a server in memory. */
export function createFakeSyncServices(
  scenario: Scenario,
  network = new FakeNetwork(new FakeServer()),
): SyncServices {
  return { transport: network, network, googleSignIn: createTestLogin(scenario) };
}
