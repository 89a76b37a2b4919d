import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openOccurrence } from '@/components/occurrence/navigation';
import { useAddCommitment } from '@/components/premium/premiumNavigation';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { countDaysBetween, getLocalDate, type CalendarDate } from '@/lib/planning/date';
import { getYear } from '@/lib/planning/month';
import type { PlannedReminder } from '@/lib/planning/reminders';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectActiveProfile, selectProfiles, selectToday } from '@/lib/store/selectors';

const PAGE_SIZE = 10;

export function UpcomingReminders({ reminders }: { reminders: PlannedReminder[] }): ReactElement {
  const { t } = useTranslation();
  const addCommitment = useAddCommitment();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  if (reminders.length === 0) {
    return (
      <ListGroup title={t('reminders.upcoming.title')}>
        <ListRow
          label={t('reminders.upcoming.emptyTitle')}
          description={t('reminders.upcoming.emptyMessage')}
          tile={{ icon: 'calendar-clear', tone: tones.slate }}
        />
        <ListRow
          label={t('common.addCommitment')}
          tile={{ icon: 'add', tone: tones.green }}
          onPress={() => addCommitment()}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup title={t('reminders.upcoming.title')}>
        {reminders.slice(0, rowCount).map((reminder) => (
          <UpcomingReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListGroup>
      {reminders.length > rowCount && (
        <Button
          label={t('reminders.upcoming.showMore')}
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function UpcomingReminderRow({ reminder }: { reminder: PlannedReminder }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const activeProfile = useAppSelector(selectActiveProfile);
  const hasSeveralProfiles = useAppSelector(selectProfiles).length > 1;
  const { profile, triggerAt } = reminder;
  const { commitment, month, dueDate } = reminder.occurrence;
  const dueText = t('reminders.upcoming.due', { date: formatShortDate(dueDate) });

  function describeDay(date: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return capitalizeText(t('reminders.notification.today'));
    if (dayCount === 1) return capitalizeText(t('reminders.notification.tomorrow'));
    const isThisYear = getYear(date) === getYear(today);
    return isThisYear ? formatShortDate(date) : `${formatShortDate(date)} ${getYear(date)}`;
  }

  return (
    <ListRow
      label={commitment.name}
      value={describeDay(getLocalDate(new Date(triggerAt)))}
      description={hasSeveralProfiles ? `${dueText} · ${profile.name}` : dueText}
      tile={typeIcons[commitment.type]}
      onPress={
        profile.id === activeProfile.id ? () => openOccurrence(commitment.id, month) : undefined
      }
    />
  );
}
