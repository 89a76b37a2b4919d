import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { replanRequested } from '@/lib/store/reminders/remindersSlice';
import { enableReminders } from '@/lib/store/reminders/reminderThunks';
import {
  selectReminderPermission,
  selectShowsPermissionPrompt,
} from '@/lib/store/reminders/selectors';

/** Says why reminders will not arrive. Renders nothing while they will. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectReminderPermission);
  const showsPrompt = useAppSelector(selectShowsPermissionPrompt);

  if (showsPrompt) return null;
  if (permission === null || permission === 'granted') return <SchedulingFailureBanner />;
  return (
    <Banner
      icon="notifications-off"
      tone={tones.yellow}
      title={t('reminders.status.offTitle')}
      message={t(`reminders.status.${permission}`)}
      action={{
        label: t(`reminders.enable.${permission}`),
        onPress: () => void dispatch(enableReminders()),
      }}
    />
  );
}

export function SchedulingFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => state.reminders.hasSchedulingFailed);

  if (!hasFailed) return null;
  return (
    <Banner
      icon="alert-circle"
      tone={tones.red}
      title={t('reminders.failure.title')}
      message={t('reminders.failure.message')}
      action={{ label: t('common.retry'), onPress: () => dispatch(replanRequested()) }}
    />
  );
}
