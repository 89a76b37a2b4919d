import { createDeviceServices } from '@/lib/device';

import { registerApp } from './registerApp';

registerApp(createDeviceServices());
