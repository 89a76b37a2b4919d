import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectReminderPermission, selectReminderTime } from '@/lib/store/reminders/selectors';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const permission = useAppSelector(selectReminderPermission);
  const reminderTime = useAppSelector(selectReminderTime);
  const isOff = permission !== null && permission !== 'granted';

  return (
    <ListRow
      label={t('reminders.title')}
      value={isOff ? t('reminders.off') : reminderTime}
      tile={{ icon: 'notifications', tone: tones.yellow }}
      onPress={() => router.navigate('/reminders')}
    />
  );
}
