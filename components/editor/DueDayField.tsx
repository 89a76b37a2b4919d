import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGrid } from '@/components/ui/OptionGrid';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { MAX_DUE_DAY } from '@/lib/planning/records';

import { useEditorForm } from './EditorContext';

const DAY_OPTIONS = Array.from({ length: MAX_DUE_DAY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function DueDayField(): ReactElement {
  const { t } = useTranslation();
  const { values, isReadOnly, updateValues } = useEditorForm();
  const [isOpen, setIsOpen] = useState(false);
  // On a narrow phone, seven columns would be below the minimum touch size.
  const columnCount = useIsCompact() ? 6 : 7;
  const label = t('editor.fields.dueDay');

  function chooseDay(dueDay: number): void {
    setIsOpen(false);
    updateValues({ dueDay });
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={String(values.dueDay)}
        onPress={() => setIsOpen(true)}
        isDisabled={isReadOnly}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle={t('editor.dueDayHint')}
      >
        <OptionGrid
          label={label}
          options={DAY_OPTIONS}
          value={values.dueDay}
          onChange={chooseDay}
          columnCount={columnCount}
        />
      </Sheet>
    </>
  );
}
