import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { getRegularIncomeCents, removeIncomeEntry, type IncomeEntry } from '@/lib/planning/income';
import { isMonthVisible } from '@/lib/planning/plan';
import { useAppDispatch, useFormatter, usePlan } from '@/lib/store/hooks';
import { saveProfile } from '@/lib/store/records/profileThunks';

import { useIncomeText } from './useIncomeText';

interface Props {
  entry: IncomeEntry;
  isVisible: boolean;
  onClose: () => void;
}

export function RemoveIncomeDialog({ entry, ...modalProps }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plan = usePlan();
  const { formatMoney } = useFormatter();
  const { formatEntryTitle } = useIncomeText();
  const updatedProfile = removeIncomeEntry(plan.profile, entry);

  function describeConsequence(): string {
    const values = { entry: formatEntryTitle(entry) };
    if (!isMonthVisible(plan, entry.month)) return t('income.remove.messageWhenLocked', values);

    const incomeCents = getRegularIncomeCents(updatedProfile, entry.month);
    if (incomeCents === null) return t('income.remove.messageWithoutIncome', values);
    return t('income.remove.message', { ...values, amount: formatMoney(incomeCents) });
  }

  return (
    <Dialog
      {...modalProps}
      mood="neutral"
      title={t('income.remove.title')}
      message={describeConsequence()}
      actions={[
        {
          label: t('income.remove.action'),
          variant: 'danger',
          onPress: () => dispatch(saveProfile(updatedProfile)),
        },
      ]}
    />
  );
}
