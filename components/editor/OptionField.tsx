import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import type { SelectionProps } from '@/components/ui/selection';

/** A field that opens its options in a sheet. */
export function OptionField<Value extends number>({
  isDisabled,
  ...selectionProps
}: SelectionProps<Value> & { isDisabled: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = selectionProps;
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => setIsOpen(true)}
        isDisabled={isDisabled}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...selectionProps} />
    </>
  );
}
