import 'expo-sqlite/localStorage/install';

import { createDeviceServices } from '@/lib/device';
import { registerWidgetTask } from '@/lib/device/widget';
import { registerApp } from '@/registerApp';
import { isRunningInExpoGo } from 'expo';

import { registerDevMenu } from './devMenu';
import { FakeBilling } from './FakeBilling';
import { FakeWidget } from './FakeWidget';
import { createScenario } from './scenario';
import { createPhoneSyncServices } from './sync/devSyncServices';

const scenario = createScenario();
const services = {
  ...createDeviceServices(),
  billing: new FakeBilling(scenario, localStorage),
  sync: createPhoneSyncServices(scenario),
};

// Expo Go lacks the widget's native module.
if (isRunningInExpoGo()) services.widget = new FakeWidget();
else registerWidgetTask(services);

registerDevMenu(scenario, services);
registerApp(services);
