import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedMonthSheet } from '@/components/premium/LockedMonthSheet';
import { MonthBreakdown } from '@/components/timeline/MonthBreakdown';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { isMonth } from '@/lib/planning/month';
import { isMonthVisible } from '@/lib/planning/plan';
import { usePlan } from '@/lib/store/hooks';

export default function MonthScreen(): ReactElement {
  const { t } = useTranslation();
  const { month } = useLocalSearchParams<{ month: string }>();
  const plan = usePlan();

  if (!isMonth(month)) {
    return (
      <SheetScreen title={t('timeline.breakdown.title')}>
        <MascotMessage
          mood="neutral"
          title={t('errors.notFoundTitle')}
          message={t('errors.notFoundMessage')}
        />
      </SheetScreen>
    );
  }
  if (!isMonthVisible(plan, month)) return <LockedMonthSheet month={month} />;
  return <MonthBreakdown plan={plan} month={month} />;
}
