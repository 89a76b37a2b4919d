import type { ReactElement } from 'react';

import type { ModalProps } from './AppModal';
import { ListGroup } from './ListGroup';
import { RadioRow } from './ListRow';
import type { SelectionProps } from './selection';
import { Sheet } from './Sheet';

type Props<Value> = ModalProps & SelectionProps<Value> & { subtitle?: string };

export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  function chooseValue(chosenValue: Value): void {
    sheetProps.onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet title={label} {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...content }) => (
          <RadioRow
            key={optionValue}
            {...content}
            isSelected={optionValue === value}
            onPress={() => chooseValue(optionValue)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
