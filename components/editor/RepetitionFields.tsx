import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthField } from '@/components/ui/MonthField';
import { INTERVALS_MONTHS } from '@/lib/planning/records';

import { useEditorForm } from './EditorContext';
import { FieldRow } from './FieldRow';
import { OptionField } from './OptionField';
import { useErrorTarget } from './useErrorTarget';

/** How often a recurring or variable commitment repeats, and until when. */
export function RepetitionFields(): ReactElement {
  const { t } = useTranslation();
  const { values, isReadOnly, getError, updateValues } = useEditorForm();
  const { viewRef } = useErrorTarget('endMonth');

  return (
    <FieldRow>
      <OptionField
        label={t('editor.fields.intervalMonths')}
        options={INTERVALS_MONTHS.map((value) => ({
          value,
          label: t(`editor.interval.every${value}`),
        }))}
        value={values.intervalMonths}
        onChange={(intervalMonths) => updateValues({ intervalMonths })}
        isDisabled={isReadOnly}
      />
      <View ref={viewRef}>
        <MonthField
          label={t('editor.fields.endMonth')}
          value={values.endMonth}
          onChange={(endMonth) => updateValues({ endMonth })}
          firstMonth={values.startMonth}
          emptyOption={{
            label: t('editor.noEnd'),
            onSelect: () => updateValues({ endMonth: null }),
          }}
          error={getError('endMonth')}
          isDisabled={isReadOnly}
        />
      </View>
    </FieldRow>
  );
}
