import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountInput } from './AmountInput';
import type { ModalProps } from './AppModal';
import { Button } from './Button';
import { Card } from './Card';
import { playHaptic } from './haptics';
import { Sheet } from './Sheet';
import { useAmountField } from './useAmountField';

interface Props extends ModalProps {
  title: string;
  subtitle?: string;
  hint?: string;
  initialCents: number | null;
  submitLabel?: string;
  /** Returns whether the amount was saved. If not, the sheet stays open with its text. */
  onSubmit: (amountCents: number) => boolean;
  children?: ReactNode;
}

/** Asks for one amount of zero or more. */
export function AmountSheet({
  hint,
  initialCents,
  submitLabel,
  onSubmit,
  onHidden,
  children,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { inputProps, validateAmount, resetAmount } = useAmountField(initialCents, 0);

  function submitAmount(): void {
    // The button can be pressed again while the sheet slides out.
    if (!sheetProps.isVisible) return;
    const amountCents = validateAmount();
    if (amountCents === null || !onSubmit(amountCents)) return;
    playHaptic('success');
    sheetProps.onClose();
  }

  function handleHidden(): void {
    resetAmount();
    onHidden?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onHidden={handleHidden}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={submitAmount} />}
    >
      <Card>
        <AmountInput
          label={t('common.amount')}
          hint={hint}
          autoFocus
          onSubmitEditing={submitAmount}
          {...inputProps}
        />
      </Card>
      {children}
    </Sheet>
  );
}
