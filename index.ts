import { createDeviceServices } from '@/lib/device';
import { registerWidgetTask } from '@/lib/device/widget';

import { registerApp } from './registerApp';

const services = createDeviceServices();

registerWidgetTask(services);
registerApp(services);
