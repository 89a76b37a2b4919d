import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { MAX_REMINDER_LEAD_DAYS } from '@/lib/planning/records';

import { CollapsibleSection } from './CollapsibleSection';
import { useEditorForm } from './EditorContext';
import { FormTextField } from './FormTextField';
import { OptionField } from './OptionField';

/** The fields that most commitments leave at their defaults. */
export function OptionsSection(): ReactElement {
  const { t } = useTranslation();
  const { values, isReadOnly, rejectedField, updateValues } = useEditorForm();
  const leadDayOptions = Array.from({ length: MAX_REMINDER_LEAD_DAYS + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('editor.options.onDueDay') : t('editor.options.daysBefore', { count }),
  }));

  return (
    <CollapsibleSection
      icon="notifications-outline"
      title={t('editor.options.title')}
      summary={leadDayOptions[values.reminderLeadDays].label}
      hasRejectedField={rejectedField?.path === 'note'}
    >
      <OptionField
        label={t('editor.fields.reminderLeadDays')}
        options={leadDayOptions}
        value={values.reminderLeadDays}
        onChange={(reminderLeadDays) => updateValues({ reminderLeadDays })}
        isDisabled={isReadOnly}
      />
      <View>
        <OptionSwitch name="shiftOnHoliday" />
        <OptionSwitch name="isAutoPay" />
      </View>
      <FormTextField
        path="note"
        label={t('editor.fields.note')}
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        multiline
      />
    </CollapsibleSection>
  );
}

function OptionSwitch({ name }: { name: 'shiftOnHoliday' | 'isAutoPay' }): ReactElement {
  const { t } = useTranslation();
  const { values, isReadOnly, updateValues } = useEditorForm();
  const label = t(`editor.fields.${name}`);

  if (isReadOnly)
    return <ListRow label={label} value={t(`editor.options.${values[name] ? 'on' : 'off'}`)} />;
  return (
    <SwitchRow
      label={label}
      description={t(`editor.options.${name}`)}
      isOn={values[name]}
      onChange={(isOn) => updateValues({ [name]: isOn })}
    />
  );
}
