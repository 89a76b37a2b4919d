import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountInput } from '@/components/ui/AmountInput';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormSheet } from '@/components/ui/FormSheet';
import { playHaptic } from '@/components/ui/haptics';
import { useAmountField } from '@/components/ui/useAmountField';
import {
  getRegularIncomePeriod,
  normalizeIncomeCents,
  setIncomeEntry,
  type IncomeEntry,
} from '@/lib/planning/income';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { saveProfile } from '@/lib/store/records/profileThunks';
import { selectActiveProfile } from '@/lib/store/selectors';

import { INCOME_ICONS } from './incomeIcons';
import { useIncomeText } from './useIncomeText';

interface Props {
  /** A stored entry, or a new one that holds the amount to start from. */
  entry: IncomeEntry;
  onClosed: () => void;
}

export function IncomeEntrySheet({ entry, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const { describePeriod } = useIncomeText();
  const field = useAmountField(normalizeIncomeCents(entry.amountCents), 0);
  const [isSaved, setIsSaved] = useState(false);
  const period =
    entry.kind === 'override'
      ? { firstMonth: entry.month, lastMonth: entry.month }
      : getRegularIncomePeriod(setIncomeEntry(profile, entry), entry.month);

  function saveEntry(): void {
    const amountCents = field.validateAmount();
    if (amountCents === null) return;
    if (!dispatch(saveProfile(setIncomeEntry(profile, { ...entry, amountCents })))) return;
    playHaptic('success');
    setIsSaved(true);
  }

  return (
    <FormSheet
      title={t(`income.sheetTitles.${entry.kind}`)}
      subtitle={describePeriod(period)}
      tile={INCOME_ICONS[entry.kind]}
      isDirty={field.isDirty}
      isSaved={isSaved}
      onClosed={onClosed}
      footer={<Button label={t('income.saveEntry')} onPress={saveEntry} />}
    >
      <Card>
        <AmountInput
          label={t('common.amount')}
          hint={t('income.zeroHint')}
          autoFocus
          onSubmitEditing={saveEntry}
          {...field.inputProps}
        />
      </Card>
    </FormSheet>
  );
}
