import { createApiTransport } from '@/lib/device/apiTransport';
import { network } from '@/lib/device/network';
import type { SyncServices } from '@/lib/services/sync';
import Constants from 'expo-constants';

import type { Scenario } from '../scenario';
import { createFakeSyncServices } from './fakeSyncServices';
import { createTestLogin } from './testLogin';

const DEV_SERVER_PORT = 8000;

/** `apiUrl` is a server's address, `memory` for `FakeServer`, or `none` for a build without sync. */
export function createPreviewSyncServices(
  scenario: Scenario,
  apiUrl = `http://${location.hostname}:${DEV_SERVER_PORT}`,
): SyncServices | null {
  if (apiUrl === 'none') return null;
  if (apiUrl === 'memory') return createFakeSyncServices(scenario);
  return createDevServerServices(scenario, apiUrl);
}

/** Syncs with the server on the computer that serves the bundle. */
export function createPhoneSyncServices(scenario: Scenario): SyncServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return createDevServerServices(scenario, `http://${hostname}:${DEV_SERVER_PORT}`);
}

function createDevServerServices(scenario: Scenario, apiUrl: string): SyncServices {
  return {
    transport: createApiTransport(apiUrl),
    network,
    googleSignIn: createTestLogin(scenario),
  };
}
