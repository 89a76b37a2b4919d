import type { PlannedReminder } from '@/lib/planning/reminders';

import type { Database } from './database';
import { scheduledReminders } from './schema';

/** Returns the `triggerAt` of each reminder in the last plan, by id. */
export function readTriggerTimes(database: Database): Map<string, number> {
  const rows = database.select().from(scheduledReminders).all();
  return new Map(rows.map(({ id, triggerAt }) => [id, triggerAt]));
}

export function replaceTriggerTimes(
  database: Database,
  reminders: readonly PlannedReminder[],
): void {
  const rows = reminders.map(({ id, triggerAt }) => ({ id, triggerAt }));
  database.transaction((transaction) => {
    transaction.delete(scheduledReminders).run();
    if (rows.length > 0) transaction.insert(scheduledReminders).values(rows).run();
  });
}
