import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/ui/Field';
import { getTotalPriceCents } from '@/lib/planning/commitmentFormEdits';
import { getLastMonth } from '@/lib/planning/schedule';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

/** Restates the price and the schedule, which exposes a month of purchase entered by mistake. */
export function InstallmentReadBack(): ReactElement | null {
  const { t } = useTranslation();
  const { formatUnmaskedMoney, formatRelativeMonth } = useFormatter();
  const { plan, draft } = useEditorForm();
  if (!draft) return null;

  const { commitment } = draft;
  const { amountCents, remainderCents, installmentCount, startMonth } = commitment;
  const lastMonth = getLastMonth(commitment);
  if (installmentCount === null || lastMonth === null) return null;

  const hasSinglePrice = commitment.amountChanges.length === 0 && commitment.endMonth === null;
  const priceText = t(`editor.readBack.${remainderCents === 0 ? 'price' : 'unevenPrice'}`, {
    installmentCount,
    otherCount: installmentCount - 1,
    first: formatUnmaskedMoney(amountCents + remainderCents),
    each: formatUnmaskedMoney(amountCents),
    total: formatUnmaskedMoney(getTotalPriceCents(commitment)),
  });
  const scheduleText = t(
    `editor.readBack.${lastMonth === startMonth ? 'lastInstallment' : 'schedule'}`,
    {
      installment: `${commitment.firstInstallmentNo}/${installmentCount}`,
      month: formatRelativeMonth(startMonth, plan.currentMonth),
      lastMonth: formatRelativeMonth(lastMonth, plan.currentMonth),
    },
  );

  return (
    <>
      {hasSinglePrice && <FieldMessage hint={priceText} isCentered />}
      <FieldMessage hint={scheduleText} isCentered />
    </>
  );
}
