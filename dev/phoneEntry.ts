import 'expo-sqlite/localStorage/install';

import { createDeviceServices } from '@/lib/device';
import { registerApp } from '@/registerApp';

import { registerDevMenu } from './devMenu';
import { FakeBilling } from './FakeBilling';
import { createScenario } from './scenario';

const scenario = createScenario();
const services = { ...createDeviceServices(), billing: new FakeBilling(scenario, localStorage) };

registerDevMenu(scenario, services);
registerApp(services);
