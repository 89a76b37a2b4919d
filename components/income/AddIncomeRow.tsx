import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { MonthSheet } from '@/components/ui/MonthSheet';
import { getLastFreeMonth } from '@/lib/planning/freeTier';
import { getIncomeCents, getRegularIncomeCents, type IncomeEntry } from '@/lib/planning/income';
import type { Month } from '@/lib/planning/month';
import { useFormatter, usePlan } from '@/lib/store/hooks';

import { INCOME_ICONS } from './incomeIcons';

interface Props {
  kind: 'change' | 'override';
  /** Receives an unsaved entry that holds the chosen month's present income. */
  onChoose: (entry: IncomeEntry) => void;
}

/** Asks for the month of a new entry. */
export function AddIncomeRow({ kind, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { profile, currentMonth, isPremium } = usePlan();
  const { formatMonth } = useFormatter();
  const [sheetStatus, setSheetStatus] = useState<'closed' | 'open' | 'closedForPaywall'>('closed');

  const lastFreeMonth = getLastFreeMonth(currentMonth);
  const freeTierProps = {
    lastMonth: lastFreeMonth,
    subtitle: t('income.freeLimit', { month: formatMonth(lastFreeMonth) }),
    footer: (
      <Button
        label={t('income.unlockMonths')}
        variant="secondary"
        icon="lock-open"
        onPress={() => setSheetStatus('closedForPaywall')}
      />
    ),
  };

  function chooseMonth(month: Month): void {
    const incomeCents =
      kind === 'override' ? getIncomeCents(profile, month) : getRegularIncomeCents(profile, month);
    onChoose({ kind, month, amountCents: incomeCents ?? 0 });
  }

  return (
    <>
      <ListRow
        label={t(`income.add.${kind}.label`)}
        description={t(`income.add.${kind}.description`)}
        tile={INCOME_ICONS[kind]}
        onPress={() => setSheetStatus('open')}
      />
      <MonthSheet
        isVisible={sheetStatus === 'open'}
        onClose={() => setSheetStatus('closed')}
        onHidden={sheetStatus === 'closedForPaywall' ? () => openPaywall('months') : undefined}
        label={t(`income.add.${kind}.question`)}
        value={null}
        onChange={chooseMonth}
        {...(!isPremium && freeTierProps)}
      />
    </>
  );
}
