import { i18n } from '@/lib/i18n';

import { registerReminderListeners } from './reminders/reminderListeners';
import { selectLanguage } from './selectors';
import { registerSyncListeners } from './sync/syncListeners';
import type { StartListening } from './types';
import { registerWidgetListeners } from './widget/widgetListeners';

/** Registers every reaction to a change of state, so that no screen has to trigger one. */
export function registerListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async (_, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
  registerSyncListeners(startListening);
  registerReminderListeners(startListening);
  registerWidgetListeners(startListening);
}
