import 'expo-sqlite/localStorage/install';

import { createDeviceServices } from '@/lib/device';
import { registerApp } from '@/registerApp';

import { registerDevMenu } from './devMenu';
import { FakeBilling } from './FakeBilling';
import { createScenario } from './scenario';
import { createPhoneSyncServices } from './sync/devSyncServices';

const scenario = createScenario();
const services = {
  ...createDeviceServices(),
  billing: new FakeBilling(scenario, localStorage),
  sync: createPhoneSyncServices(scenario),
};

registerDevMenu(scenario, services);
registerApp(services);
