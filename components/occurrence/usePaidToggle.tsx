import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/ui/AmountSheet';
import { playHaptic } from '@/components/ui/haptics';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import { useAppDispatch, useFormatter } from '@/lib/store/hooks';
import { markPaid, markUnpaid } from '@/lib/store/records/occurrenceThunks';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface PaidToggle {
  togglePaid: (occurrence: ProjectedOccurrence) => void;
  /** Asks what a variable commitment really cost. Render it once, outside any list. */
  paidAmountSheet: ReactElement | null;
}

/** `onPaid` is called once a payment is saved and no sheet is left open. */
export function usePaidToggle(onPaid?: () => void): PaidToggle {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMonth } = useFormatter();
  const [prompt, setPrompt] = useState<{
    occurrence: ProjectedOccurrence;
    isOpen: boolean;
    isPaid: boolean;
  }>();
  const lastPaidAtRef = useRef(0);

  const togglePaid = useCallback(
    (occurrence: ProjectedOccurrence) => {
      // A paid row can leave its list, so the second tap of a double tap would pay the next row.
      if (Math.abs(Date.now() - lastPaidAtRef.current) < DOUBLE_TAP_TIMEOUT_MS) return;

      if (occurrence.status === 'paid') {
        if (dispatch(markUnpaid(occurrence))) playHaptic('light');
      } else if (occurrence.commitment.type === 'variable') {
        setPrompt({ occurrence, isOpen: true, isPaid: false });
      } else if (dispatch(markPaid(occurrence))) {
        lastPaidAtRef.current = Date.now();
        playHaptic('success');
        onPaid?.();
      }
    },
    [dispatch, onPaid],
  );

  if (!prompt) return { togglePaid, paidAmountSheet: null };

  const { occurrence } = prompt;
  function payAmount(amountCents: number): boolean {
    const isPaid = dispatch(markPaid(occurrence, amountCents));
    setPrompt({ occurrence, isOpen: true, isPaid });
    return isPaid;
  }

  const paidAmountSheet = (
    <AmountSheet
      isVisible={prompt.isOpen}
      onClose={() => setPrompt((current) => current && { ...current, isOpen: false })}
      onHidden={prompt.isPaid ? onPaid : undefined}
      title={t('occurrence.paidAmountTitle', { name: occurrence.commitment.name })}
      subtitle={capitalizeText(formatMonth(occurrence.month))}
      initialCents={occurrence.amountCents}
      submitLabel={t('occurrence.markPaid')}
      onSubmit={payAmount}
    />
  );
  return { togglePaid, paidAmountSheet };
}
