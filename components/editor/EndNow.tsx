import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/ui/AmountSheet';
import type { ModalProps } from '@/components/ui/AppModal';
import { Dialog, type DialogAction } from '@/components/ui/Dialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { listPayoffInstallments, mayOweCurrentMonth, type Ending } from '@/lib/planning/ending';
import { sumAmountCents } from '@/lib/planning/money';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

interface PromptProps extends Omit<ModalProps, 'onHidden'> {
  /** Runs once the prompt has closed, so it may navigate. */
  onEnd: (ending: Ending) => void;
}

export function EndNowRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isInstallment = useEditorForm().original.type === 'installment';
  return (
    <ListGroup>
      <ListRow
        tile={{ icon: 'stop-circle', tone: tones.coral }}
        label={t('editor.ending.action')}
        description={t(
          `editor.ending.${isInstallment ? 'payoffDescription' : 'cancelDescription'}`,
        )}
        onPress={onPress}
      />
    </ListGroup>
  );
}

/** Requires `canEndNow`. */
export function EndNowPrompt(props: PromptProps): ReactElement {
  const isInstallment = useEditorForm().original.type === 'installment';
  return isInstallment ? <PayoffSheet {...props} /> : <CancellationDialog {...props} />;
}

function CancellationDialog({ onEnd, ...modalProps }: PromptProps): ReactElement {
  const { t } = useTranslation();
  const { plan, original } = useEditorForm();
  const month = useFormatter().formatMonthName(plan.currentMonth);
  const mayOwe = mayOweCurrentMonth(plan, original);

  const keepAction: DialogAction = {
    label: mayOwe ? t('editor.ending.stillOwed', { month }) : t('editor.ending.action'),
    onPress: () => onEnd({ isCurrentMonthOwed: true }),
  };
  const removeAction: DialogAction = {
    label: t('editor.ending.notOwed', { month }),
    variant: 'secondary',
    onPress: () => onEnd({ isCurrentMonthOwed: false }),
  };

  return (
    <Dialog
      {...modalProps}
      mood="neutral"
      title={t('editor.ending.title', { name: original.name })}
      message={mayOwe ? t('editor.ending.question', { month }) : t('editor.ending.settledMessage')}
      actions={mayOwe ? [keepAction, removeAction] : [keepAction]}
    />
  );
}

function PayoffSheet({ onEnd, ...modalProps }: PromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeMonth } = useFormatter();
  const { plan, original } = useEditorForm();
  const installments = useMemo(() => listPayoffInstallments(plan, original), [plan, original]);
  const confirmedEnding = useRef<Ending>(null);

  function confirmPayoff(payoffCents: number): boolean {
    confirmedEnding.current = { payoffCents };
    return true;
  }

  function applyConfirmedEnding(): void {
    if (confirmedEnding.current) onEnd(confirmedEnding.current);
    confirmedEnding.current = null;
  }

  return (
    <AmountSheet
      {...modalProps}
      onHidden={applyConfirmedEnding}
      title={t('editor.ending.payoffTitle')}
      subtitle={t('editor.ending.payoffSubtitle', {
        count: installments.length,
        month: formatRelativeMonth(installments[0].month, plan.currentMonth),
      })}
      hint={t('editor.ending.payoffHint')}
      initialCents={sumAmountCents(installments)}
      submitLabel={t('editor.ending.payOff')}
      onSubmit={confirmPayoff}
    />
  );
}
