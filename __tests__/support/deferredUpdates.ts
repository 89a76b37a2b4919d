import { DEFERRED_UPDATE_DELAY_MS } from '@/lib/store/deferredListener';

import { createTestStore, type DeviceOptions } from './testApp';

/** Lets the store re-plan reminders and refresh the widget. */
export async function runDeferredUpdates() {
  await jest.advanceTimersByTimeAsync(DEFERRED_UPDATE_DELAY_MS);
}

/** A started store whose reminders and widget are up to date. */
export async function createUpdatedStore(options?: DeviceOptions) {
  const testApp = await createTestStore(options);
  await runDeferredUpdates();
  return {
    ...testApp,
    scheduler: testApp.services.reminderScheduler,
    widget: testApp.services.widget,
  };
}
