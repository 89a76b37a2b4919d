import { AdPlaceholder } from '@/components/premium/AdPlaceholder';
import type { Services } from '@/lib/services';

import { FakeBilling } from './FakeBilling';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeScheduler } from './FakeScheduler';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeWidget } from './FakeWidget';
import type { KeyValueStore } from './keyValueStore';
import type { Scenario } from './scenario';
import { createFakeSyncServices } from './sync/fakeSyncServices';

export interface FakeServices extends Services {
  billing: FakeBilling;
  fileSharing: FakeFileSharing;
  screenPrivacy: FakeScreenPrivacy;
  biometrics: FakeBiometrics;
  reminderScheduler: FakeScheduler;
  widget: FakeWidget;
}

/** The services of the browser preview and of Jest. */
export function createFakeServices(
  scenario: Scenario,
  storage: KeyValueStore,
  getDatabase: Services['getDatabase'],
): FakeServices {
  return {
    getDatabase,
    secureStorage: new FakeSecureStorage(scenario, storage),
    billing: new FakeBilling(scenario, storage),
    biometrics: new FakeBiometrics(scenario),
    screenPrivacy: new FakeScreenPrivacy(),
    fileSharing: new FakeFileSharing(scenario),
    sync: createFakeSyncServices(scenario),
    reminderScheduler: new FakeScheduler(scenario, storage),
    widget: new FakeWidget(),
    AdSlot: AdPlaceholder,
  };
}

/** Leaves the device as a purchase in an earlier launch would have. */
export async function makeSubscriber({ billing, secureStorage }: FakeServices): Promise<void> {
  billing.grantSubscription();
  await secureStorage.setItem('entitlement', JSON.stringify(await billing.getEntitlement()));
}
