import { AdPlaceholder } from '@/components/premium/AdPlaceholder';
import type { Services } from '@/lib/services';

import { unavailableBilling } from './billing';
import { getDatabase } from './database';
import { secureStorage } from './secureStorage';

export function createDeviceServices(): Services {
  return {
    getDatabase,
    secureStorage,
    billing: unavailableBilling,
    AdSlot: AdPlaceholder,
  };
}
