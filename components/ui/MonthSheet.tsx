import type { ReactElement, ReactNode } from 'react';

import type { Month } from '@/lib/planning/month';

import type { ModalProps } from './AppModal';
import { MonthPicker, type MonthPickerProps } from './MonthPicker';
import { Sheet } from './Sheet';

type Props = ModalProps & MonthPickerProps & { subtitle?: string; footer?: ReactNode };

export function MonthSheet({
  label,
  value,
  onChange,
  firstMonth,
  lastMonth,
  ...sheetProps
}: Props): ReactElement {
  function chooseMonth(month: Month): void {
    sheetProps.onClose();
    onChange(month);
  }

  return (
    <Sheet title={label} {...sheetProps}>
      <MonthPicker
        label={label}
        value={value}
        onChange={chooseMonth}
        firstMonth={firstMonth}
        lastMonth={lastMonth}
      />
    </Sheet>
  );
}
