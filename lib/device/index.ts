import { AdPlaceholder } from '@/components/premium/AdPlaceholder';
import type { Services } from '@/lib/services';

import { unavailableBilling } from './billing';
import { biometrics } from './biometrics';
import { getDatabase } from './database';
import { fileSharing } from './fileSharing';
import { createReminderScheduler } from './reminderScheduler';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { createSyncServices } from './sync';
import { widget } from './widget';

export function createDeviceServices(): Services {
  return {
    getDatabase,
    secureStorage,
    billing: unavailableBilling,
    biometrics,
    screenPrivacy,
    fileSharing,
    sync: createSyncServices(),
    reminderScheduler: createReminderScheduler(),
    widget,
    AdSlot: AdPlaceholder,
  };
}
