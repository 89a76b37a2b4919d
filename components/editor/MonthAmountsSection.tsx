import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { listAmountMonths } from '@/lib/planning/commitmentFormDraft';
import type { Month } from '@/lib/planning/month';
import { isMonthVisible } from '@/lib/planning/plan';
import { getRegularAmountCents } from '@/lib/planning/schedule';
import { useFormatter } from '@/lib/store/hooks';

import { CollapsibleSection } from './CollapsibleSection';
import { useEditorForm } from './EditorContext';
import { FormTextField } from './FormTextField';

const FIELDS_PER_PAGE = 6;

/** The known amounts of a variable commitment, from the current month on. */
export function MonthAmountsSection(): ReactElement | null {
  const { t } = useTranslation();
  const form = useEditorForm();
  const { plan, rejectedField } = form;
  const [fieldCount, setFieldCount] = useState(FIELDS_PER_PAGE);

  const { months, nextMonth } = listAmountMonths(form, fieldCount);
  if (months.length === 0 && nextMonth === null) return null;
  const isNextMonthLocked = nextMonth !== null && !isMonthVisible(plan, nextMonth);

  function showMoreMonths(): void {
    if (isNextMonthLocked) openPaywall('months');
    else setFieldCount(fieldCount + FIELDS_PER_PAGE);
  }

  return (
    <CollapsibleSection
      icon="calendar-outline"
      title={t('editor.monthAmounts.title')}
      hasRejectedField={rejectedField?.path.startsWith('monthAmounts') ?? false}
    >
      <FieldMessage hint={t('editor.monthAmounts.hint')} />
      <View style={styles.grid}>
        {months.map((month) => (
          <View key={month} style={styles.cell}>
            <MonthAmountField month={month} />
          </View>
        ))}
      </View>
      {nextMonth !== null && (
        <Button
          label={t('editor.monthAmounts.showMore')}
          variant="link"
          icon={isNextMonthLocked ? 'lock-closed' : 'add'}
          onPress={showMoreMonths}
        />
      )}
    </CollapsibleSection>
  );
}

function MonthAmountField({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput, formatShortMonth } = useFormatter();
  const { plan, original, values, draft, updateValues } = useEditorForm();
  const record = plan.occurrenceIndex[month]?.[original.id];
  const storedCents = record?.paidAmountCents ?? record?.overrideAmountCents ?? null;
  const storedText = storedCents === null ? '' : formatAmountInput(storedCents);
  const label = capitalizeText(formatShortMonth(month));

  if (record?.status === 'paid' || record?.status === 'skipped') {
    const statusText = t(`occurrence.${record.status}`);
    return <TextField label={`${label} · ${statusText}`} value={storedText} readOnly />;
  }
  return (
    <FormTextField
      path={`monthAmounts.${month}`}
      label={label}
      value={values.monthAmounts[month] ?? storedText}
      placeholder={`≈ ${formatAmountInput(draft ? getRegularAmountCents(draft.commitment, month) : 0)}`}
      onChangeText={(text) =>
        updateValues({ monthAmounts: { ...values.monthAmounts, [month]: text } })
      }
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48%' },
});
