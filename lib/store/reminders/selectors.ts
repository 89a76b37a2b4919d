import type { ReminderPermission } from '@/lib/services/reminderScheduler';

import type { RootState } from '../types';

export const selectReminderPermission = (state: RootState): ReminderPermission | null =>
  state.reminders.permission;

export const selectReminderTime = (state: RootState): string => state.settings.reminderTime;

/** The explanation follows a save, so it never appears at launch, and it is shown once. */
export function selectShowsPermissionPrompt({ reminders, settings, records }: RootState): boolean {
  return (
    reminders.isPromptRequested &&
    records.commitments.length > 0 &&
    reminders.permission === 'undetermined' &&
    !settings.hasSeenReminderPrompt
  );
}
