import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { listIncomeEntries, type IncomeEntry } from '@/lib/planning/income';
import { isMonthVisible } from '@/lib/planning/plan';
import { useFormatter, usePlan } from '@/lib/store/hooks';

import { AddIncomeRow } from './AddIncomeRow';
import { IncomeEntryRow } from './IncomeEntryRow';
import { IncomeEntrySheet } from './IncomeEntrySheet';
import { INCOME_ICONS } from './incomeIcons';
import { RemoveIncomeDialog } from './RemoveIncomeDialog';

interface Props {
  /**
   * Saves the screen's own amount field and returns whether that succeeded. It runs first because
   * adding or removing a change can alter which entry that field edits.
   */
  onBeforeEdit: () => boolean;
}

export function IncomeByMonth({ onBeforeEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const { formatMoney, formatMonthName } = useFormatter();
  const [editedEntry, setEditedEntry] = useState<IncomeEntry | null>(null);
  // The entry outlives `isVisible`, because the dialog runs its action only after it has closed.
  const [removal, setRemoval] = useState<{ entry: IncomeEntry; isVisible: boolean } | null>(null);

  const entries = listIncomeEntries(plan.profile);
  const currentOverride = entries.find(
    ({ kind, month }) => kind === 'override' && month === plan.currentMonth,
  );

  function editEntry(entry: IncomeEntry): void {
    if (onBeforeEdit()) setEditedEntry(entry);
  }

  function confirmRemoval(entry: IncomeEntry): void {
    if (onBeforeEdit()) setRemoval({ entry, isVisible: true });
  }

  return (
    <>
      {currentOverride && (
        <Banner
          {...INCOME_ICONS.override}
          message={t('income.overrideNotice', {
            month: capitalizeText(formatMonthName(currentOverride.month)),
            amount: formatMoney(currentOverride.amountCents),
          })}
          action={{ label: t('income.editOverride'), onPress: () => editEntry(currentOverride) }}
        />
      )}
      {entries.length > 0 && (
        <ListGroup title={t('income.entriesTitle')}>
          {entries.map((entry) => (
            <IncomeEntryRow
              key={`${entry.kind}:${entry.month}`}
              entry={entry}
              isLocked={entry.kind !== 'base' && !isMonthVisible(plan, entry.month)}
              onEdit={() => editEntry(entry)}
              onRemove={() => confirmRemoval(entry)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('income.addTitle')}>
        <AddIncomeRow kind="override" onChoose={editEntry} />
        <AddIncomeRow kind="change" onChoose={editEntry} />
      </ListGroup>
      {editedEntry && (
        <IncomeEntrySheet entry={editedEntry} onClosed={() => setEditedEntry(null)} />
      )}
      {removal && (
        <RemoveIncomeDialog
          {...removal}
          onClose={() => setRemoval({ ...removal, isVisible: false })}
        />
      )}
    </>
  );
}
