import { getTableColumns } from 'drizzle-orm';

import type { Database } from './database';
import { settings, SINGLETON_ROW_ID } from './schema';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  language: 'system',
  holidayCountry: 'BR',
  reminderTime: '09:00',
  hasSeenReminderPrompt: false,
  areAmountsHidden: false,
  showsAmountsOutsideLock: false,
};

export function readSettings(database: Database): Settings {
  const { id, ...settingColumns } = getTableColumns(settings);
  return database.select(settingColumns).from(settings).all().at(0) ?? DEFAULT_SETTINGS;
}

export function writeSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values({ id: SINGLETON_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}
