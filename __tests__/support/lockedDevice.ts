import type { LockRecord } from '@/lib/store/lock/lockRecord';
import { hashPin } from '@/lib/store/lock/pinHash';

import { createTestDevice, launchStore, type DeviceOptions } from './testApp';

export const PIN = '2580';
export const WRONG_PIN = '1111';

export interface LockOptions extends DeviceOptions {
  record?: Partial<LockRecord>;
}

/** Creates a device with the `household` fixture on which an earlier launch has set `PIN`. */
export async function createLockedDevice({ record, ...options }: LockOptions = {}) {
  const device = await createTestDevice({ fixture: 'household', ...options, scenario: {} });
  const lockRecord: LockRecord = {
    mode: 'pin',
    pinSalt: 'salt',
    pinHash: await hashPin(PIN, 'salt'),
    pinLength: PIN.length,
    failedAttemptCount: 0,
    blockedUntil: null,
    ...record,
  };
  await device.services.secureStorage.setItem('lock', JSON.stringify(lockRecord));
  Object.assign(device.scenario, options.scenario);
  return device;
}

export async function createLockedStore(options?: LockOptions) {
  const device = await createLockedDevice(options);
  return { ...device, store: await launchStore(device.services) };
}
