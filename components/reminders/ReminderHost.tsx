import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { dismissPermissionPrompt, enableReminders } from '@/lib/store/reminders/reminderThunks';
import { selectShowsPermissionPrompt } from '@/lib/store/reminders/selectors';

import { useReminderResponses } from './useReminderResponses';

/** Mounted once over every screen: acts on tapped reminders, and explains the permission before the system asks. */
export function ReminderHost(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showsPrompt = useAppSelector(selectShowsPermissionPrompt);
  useReminderResponses();

  return (
    <Dialog
      isVisible={showsPrompt}
      onClose={() => dispatch(dismissPermissionPrompt())}
      mood="greeting"
      title={t('reminders.prompt.title')}
      message={t('reminders.prompt.message')}
      actions={[
        {
          label: t('reminders.enable.undetermined'),
          onPress: () => void dispatch(enableReminders()),
        },
      ]}
      cancelLabel={t('reminders.prompt.decline')}
    />
  );
}
