import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectionProps } from '@/components/ui/selection';
import type { TonedIcon } from '@/constants/icons';

type Props<Value> = SelectionProps<Value> & { tile: TonedIcon; subtitle?: string };

/** A row that shows the chosen option and opens a sheet with all of them. */
export function OptionRow<Value extends string>({
  tile,
  ...sheetProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        label={sheetProps.label}
        value={selectedOption?.label}
        tile={tile}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
