import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/AppModal';
import { Button } from '@/components/ui/Button';
import { MonthPicker } from '@/components/ui/MonthPicker';
import { Sheet } from '@/components/ui/Sheet';
import type { CommitmentDraft } from '@/lib/planning/commitmentEdits';
import {
  applyFormValues,
  buildDraft,
  getDefaultPriceMonth,
  getUneditedPriceCents,
} from '@/lib/planning/commitmentFormDraft';
import type { Month } from '@/lib/planning/month';
import { getLastMonth } from '@/lib/planning/schedule';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

interface Props extends Omit<ModalProps, 'onHidden'> {
  /** Runs once the sheet has closed, so it may navigate. */
  onSave: (draft: CommitmentDraft) => void;
}

/** Asks from which month a running commitment's new price applies. */
export function PriceMonthSheet({ isVisible, onClose, onSave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatUnmaskedMoney, formatRelativeMonth } = useFormatter();
  const form = useEditorForm();
  const { plan, numbers } = form;
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);
  const confirmedDraft = useRef<CommitmentDraft>(null);
  if (!numbers) return null;

  const commitment = applyFormValues(form, numbers);
  const priceMonth = chosenMonth ?? getDefaultPriceMonth(form, numbers);

  const confirmMonth = (month: Month): void => {
    confirmedDraft.current = buildDraft(form, numbers, month);
    onClose();
  };

  function saveConfirmedDraft(): void {
    if (confirmedDraft.current) onSave(confirmedDraft.current);
    confirmedDraft.current = null;
    setChosenMonth(null);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={saveConfirmedDraft}
      title={t('editor.priceChange.title')}
      subtitle={t('editor.priceChange.subtitle', {
        oldAmount: formatUnmaskedMoney(getUneditedPriceCents(form)),
        newAmount: formatUnmaskedMoney(numbers.amountCents),
      })}
      footer={
        <>
          <Button
            label={t('editor.priceChange.apply', {
              month: formatRelativeMonth(priceMonth, plan.currentMonth),
            })}
            onPress={() => confirmMonth(priceMonth)}
          />
          <Button
            label={t('editor.priceChange.applyFromStart')}
            variant="link"
            onPress={() => confirmMonth(commitment.startMonth)}
          />
        </>
      }
    >
      <MonthPicker
        label={t('editor.priceChange.title')}
        value={priceMonth}
        onChange={setChosenMonth}
        firstMonth={commitment.startMonth}
        lastMonth={getLastMonth(commitment) ?? undefined}
      />
    </Sheet>
  );
}
