import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
import { MonthField } from '@/components/ui/MonthField';
import { applyFormValues, findAssumedPaidDate } from '@/lib/planning/commitmentFormDraft';
import { getPayoffMonth } from '@/lib/planning/ending';
import { isRepeating } from '@/lib/planning/schedule';

import { DueDayField } from './DueDayField';
import { useEditorForm } from './EditorContext';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { PayoffNotice } from './PayoffNotice';
import { RepetitionFields } from './RepetitionFields';

export function ScheduleFields(): ReactElement {
  const { t } = useTranslation();
  const form = useEditorForm();
  const { plan, values, numbers, isReadOnly, isScheduleLocked, updateValues } = form;
  const payoffMonth = getPayoffMonth(values);
  const isAssumedPaid = findAssumedPaidDate(plan, applyFormValues(form, numbers)) !== null;

  return (
    <>
      {values.type === 'installment' && (
        <FieldRow>
          <InstallmentNumberField name="installmentCount" readOnly={isReadOnly} />
          <InstallmentNumberField
            name="firstInstallmentNo"
            readOnly={isReadOnly || isScheduleLocked}
          />
        </FieldRow>
      )}
      <FieldRow>
        <DueDayField />
        <MonthField
          label={t(`editor.fields.${isRepeating(values) ? 'startMonth' : 'dueMonth'}`)}
          value={values.startMonth}
          onChange={(startMonth) => updateValues({ startMonth })}
          isDisabled={isReadOnly || isScheduleLocked}
        />
      </FieldRow>
      {isAssumedPaid && !isReadOnly && (
        <Checkbox
          label={t('editor.fields.isCurrentMonthPaid')}
          isLabelVisible
          isChecked={values.isCurrentMonthPaid}
          onToggle={() => updateValues({ isCurrentMonthPaid: !values.isCurrentMonthPaid })}
        />
      )}
      {isRepeating(values) && <RepetitionFields />}
      {payoffMonth !== null && <PayoffNotice payoffMonth={payoffMonth} />}
    </>
  );
}

function InstallmentNumberField({
  name,
  readOnly,
}: {
  name: 'installmentCount' | 'firstInstallmentNo';
  readOnly: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { values, updateValues } = useEditorForm();
  return (
    <FormTextField
      path={name}
      label={t(`editor.fields.${name}`)}
      value={values[name]}
      onChangeText={(text) => updateValues({ [name]: text })}
      inputMode="numeric"
      selectTextOnFocus
      readOnly={readOnly}
    />
  );
}
