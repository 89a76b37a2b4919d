import type { ComponentType } from 'react';

import type { Database } from '@/lib/database/database';

import type { BillingService } from './billing';
import type { Biometrics } from './biometrics';
import type { FileSharing } from './fileSharing';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStorage } from './secureStorage';

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Services {
  /** Returns the one open connection. Throws when the database cannot be opened. */
  getDatabase: () => Database;
  secureStorage: SecureStorage;
  billing: BillingService;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  fileSharing: FileSharing;
  /** The banner that free users see on the Dashboard. */
  AdSlot: ComponentType;
}
