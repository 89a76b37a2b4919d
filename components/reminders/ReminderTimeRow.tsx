import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { ListRow } from '@/components/ui/ListRow';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Sheet } from '@/components/ui/Sheet';
import { colors, tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/records/commitChanges';
import { selectReminderTime } from '@/lib/store/reminders/selectors';

const COLUMN_COUNT = 6;
const UNIT_VALUES = {
  hour: Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')),
  minute: ['00', '10', '20', '30', '40', '50'],
};

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminderTime = useAppSelector(selectReminderTime);
  const [isOpen, setIsOpen] = useState(false);
  const [draftTime, setDraftTime] = useState(reminderTime);
  const [hour, minute] = draftTime.split(':');

  function openPicker(): void {
    setDraftTime(reminderTime);
    setIsOpen(true);
  }

  function saveTime(): void {
    if (!dispatch(updateSettings({ reminderTime: draftTime }))) return;
    playHaptic('success');
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        label={t('reminders.time.title')}
        value={reminderTime}
        tile={{ icon: 'time', tone: tones.yellow }}
        onPress={openPicker}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reminders.time.title')}
        footer={<Button label={t('reminders.time.save', { time: draftTime })} onPress={saveTime} />}
      >
        <TimeUnitGrid
          unit="hour"
          value={hour}
          onChange={(value) => setDraftTime(`${value}:${minute}`)}
        />
        <TimeUnitGrid
          unit="minute"
          value={minute}
          onChange={(value) => setDraftTime(`${hour}:${value}`)}
        />
      </Sheet>
    </>
  );
}

interface GridProps {
  unit: keyof typeof UNIT_VALUES;
  value: string;
  onChange: (value: string) => void;
}

function TimeUnitGrid({ unit, ...selection }: GridProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`reminders.time.${unit}`);
  const options = UNIT_VALUES[unit].map((value) => ({
    value,
    label: value,
    description: t(`reminders.time.${unit}Option`, { value }),
  }));

  return (
    <>
      <AppText variant="secondary" color={colors.textSecondary} isBold>
        {label}
      </AppText>
      <OptionGrid label={label} options={options} columnCount={COLUMN_COUNT} {...selection} />
    </>
  );
}
