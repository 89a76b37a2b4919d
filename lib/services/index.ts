import type { ComponentType } from 'react';

import type { Database } from '@/lib/database/database';

import type { BillingService } from './billing';
import type { Biometrics } from './biometrics';
import type { FileSharing } from './fileSharing';
import type { ReminderScheduler } from './reminderScheduler';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStorage } from './secureStorage';
import type { SyncServices } from './sync';
import type { Widget } from './widget';

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Services {
  /** Returns the one open connection. Throws when the database cannot be opened. */
  getDatabase: () => Database;
  secureStorage: SecureStorage;
  billing: BillingService;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  fileSharing: FileSharing;
  /** Null in a build without a server address or a Google client id. */
  sync: SyncServices | null;
  reminderScheduler: ReminderScheduler;
  widget: Widget;
  /** The banner that free users see on the Dashboard. */
  AdSlot: ComponentType;
}
