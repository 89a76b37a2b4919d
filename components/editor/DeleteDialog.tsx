import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/AppModal';
import { Dialog, type DialogAction } from '@/components/ui/Dialog';
import { listPendingInstallments } from '@/lib/planning/installments';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

interface Props extends Omit<ModalProps, 'onHidden'> {
  onDelete: () => void;
  /** Offers "End now", which keeps the history that deleting loses. */
  onEndInstead?: () => void;
}

export function DeleteDialog({ onDelete, onEndInstead, ...modalProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeMonth } = useFormatter();
  const { plan, original } = useEditorForm();
  const pendingInstallmentCount = useMemo(
    () => (original.type === 'installment' ? listPendingInstallments(plan, original).length : 0),
    [plan, original],
  );

  function describeConsequence(): string {
    if (pendingInstallmentCount > 0)
      return t('editor.deletion.installments', { count: pendingInstallmentCount });
    if (original.type !== 'oneoff') return t('editor.deletion.everyMonth');
    return t('editor.deletion.oneMonth', {
      month: formatRelativeMonth(original.startMonth, plan.currentMonth),
    });
  }

  const actions: DialogAction[] = [
    { label: t('common.delete'), variant: 'danger', onPress: onDelete },
  ];
  if (onEndInstead) {
    actions.push({
      label: t('editor.deletion.endInstead'),
      variant: 'secondary',
      onPress: onEndInstead,
    });
  }

  return (
    <Dialog
      {...modalProps}
      title={t('editor.deletion.title', { name: original.name })}
      message={describeConsequence()}
      actions={actions}
    />
  );
}
