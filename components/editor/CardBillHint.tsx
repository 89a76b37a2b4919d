import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { categoryIcons } from '@/constants/icons';
import { getCardInstallmentCents } from '@/lib/planning/installments';
import { getLaterMonth } from '@/lib/planning/month';
import { isMonthVisible } from '@/lib/planning/plan';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

/** A card bill includes the card's installments, which the totals already count. */
export function CardBillHint(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeMonth } = useFormatter();
  const { plan, values } = useEditorForm();
  const month = getLaterMonth(plan.currentMonth, values.startMonth);
  const countedCents = useMemo(() => getCardInstallmentCents(plan, month), [plan, month]);
  if (countedCents === 0 || !isMonthVisible(plan, month)) return null;

  return (
    <Banner
      {...categoryIcons.card}
      message={t('editor.cardBillHint', {
        amount: formatMoney(countedCents),
        month: formatRelativeMonth(month, plan.currentMonth),
      })}
    />
  );
}
