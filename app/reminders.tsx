import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionCard } from '@/components/reminders/PermissionCard';
import { SchedulingFailureBanner } from '@/components/reminders/ReminderBanner';
import { ReminderTimeRow } from '@/components/reminders/ReminderTimeRow';
import { UpcomingReminders } from '@/components/reminders/UpcomingReminders';
import { useServices } from '@/components/shell/AppProviders';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { openExactAlarmSettings, sendTestReminder } from '@/lib/store/reminders/reminderThunks';
import { selectReminderPermission } from '@/lib/store/reminders/selectors';

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const permission = useAppSelector(selectReminderPermission);
  const upcoming = useAppSelector((state) => state.reminders.upcoming);
  const isOn = permission === 'granted';

  return (
    <StackScreen title={t('reminders.title')}>
      {permission !== null && <PermissionCard permission={permission} />}
      <SchedulingFailureBanner />
      <ListGroup footnote={permission === 'denied' ? t('reminders.deniedHint') : undefined}>
        <ReminderTimeRow />
        {isOn && reminderScheduler.hasExactAlarmSettings && (
          <ListRow
            label={t('reminders.exactAlarm.title')}
            description={t('reminders.exactAlarm.description')}
            tile={{ icon: 'alarm', tone: tones.violet }}
            onPress={() => void dispatch(openExactAlarmSettings())}
          />
        )}
        {isOn && (
          <ListRow
            label={t('reminders.test.send')}
            tile={{ icon: 'paper-plane', tone: tones.green }}
            onPress={() => void dispatch(sendTestReminder())}
          />
        )}
      </ListGroup>
      {isOn && upcoming !== null && <UpcomingReminders reminders={upcoming} />}
    </StackScreen>
  );
}
