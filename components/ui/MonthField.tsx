import { useState, type ReactElement } from 'react';

import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { useFormatter } from '@/lib/store/hooks';

import { Button } from './Button';
import type { FieldProps } from './Field';
import type { MonthPickerProps } from './MonthPicker';
import { MonthSheet } from './MonthSheet';
import { PickerField } from './PickerField';

interface Props extends FieldProps, MonthPickerProps {
  isDisabled?: boolean;
  /** Makes the month optional: `label` stands for a null value, and `onSelect` chooses it. */
  emptyOption?: { label: string; onSelect: () => void };
}

export function MonthField({
  value,
  onChange,
  firstMonth,
  lastMonth,
  emptyOption,
  ...fieldProps
}: Props): ReactElement {
  const { formatShortMonth } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    value === null ? (emptyOption?.label ?? '') : capitalizeText(formatShortMonth(value));

  function selectEmptyOption(): void {
    setIsOpen(false);
    emptyOption?.onSelect();
  }

  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      <MonthSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        label={fieldProps.label}
        value={value}
        onChange={onChange}
        firstMonth={firstMonth}
        lastMonth={lastMonth}
        footer={
          emptyOption && (
            <Button label={emptyOption.label} variant="secondary" onPress={selectEmptyOption} />
          )
        }
      />
    </>
  );
}
