import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompact } from '@/components/ui/useIsCompact';

import { AmountCard } from './AmountCard';
import { CardBillHint } from './CardBillHint';
import { CategoryPicker } from './CategoryPicker';
import { useEditorForm } from './EditorContext';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { MonthAmountsSection } from './MonthAmountsSection';
import { OptionsSection } from './OptionsSection';
import { PriceChangeList } from './PriceChangeList';
import { ScheduleFields } from './ScheduleFields';
import { TypePicker } from './TypePicker';

/** About as many characters as fit beside the category. */
const HALF_WIDTH_NAME_LENGTH = 18;

export function EditorFields(): ReactElement {
  const { t } = useTranslation();
  const { values, updateValues } = useEditorForm();
  const isCompact = useIsCompact();
  const isVariable = values.type === 'variable';
  return (
    <>
      <TypePicker />
      <AmountCard />
      <FieldRow isStacked={isCompact || values.name.length > HALF_WIDTH_NAME_LENGTH}>
        <FormTextField
          path="name"
          label={t('editor.fields.name')}
          placeholder={t(`editor.namePlaceholder.${values.type}`)}
          value={values.name}
          onChangeText={(name) => updateValues({ name })}
          enterKeyHint="done"
        />
        <CategoryPicker />
      </FieldRow>
      {isVariable && values.category === 'card' && <CardBillHint />}
      <ScheduleFields />
      {isVariable && <MonthAmountsSection />}
      <OptionsSection />
      {values.type !== 'oneoff' && <PriceChangeList />}
    </>
  );
}
