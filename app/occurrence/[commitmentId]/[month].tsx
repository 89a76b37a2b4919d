import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OccurrenceDetail } from '@/components/occurrence/OccurrenceDetail';
import { LockedMonthSheet } from '@/components/premium/LockedMonthSheet';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { isMonth } from '@/lib/planning/month';
import { findCommitment, isMonthVisible } from '@/lib/planning/plan';
import { getOccurrenceKey, projectOccurrence } from '@/lib/planning/projection';
import { usePlan } from '@/lib/store/hooks';

export default function OccurrenceScreen(): ReactElement {
  const { t } = useTranslation();
  const { commitmentId, month, action } = useLocalSearchParams<{
    commitmentId: string;
    month: string;
    action?: 'pay';
  }>();
  const plan = usePlan();
  const commitment = findCommitment(plan, commitmentId);
  const occurrence =
    commitment && isMonth(month) ? projectOccurrence(plan, commitment, month) : null;

  if (!occurrence) {
    return (
      <SheetScreen title={t('occurrence.detail.missingTitle')}>
        <MascotMessage
          mood="neutral"
          title={t('occurrence.detail.missingHeading')}
          message={t('occurrence.detail.missingMessage')}
        />
      </SheetScreen>
    );
  }
  if (!isMonthVisible(plan, month)) return <LockedMonthSheet month={month} />;
  return (
    <OccurrenceDetail
      key={getOccurrenceKey(occurrence)}
      occurrence={occurrence}
      asksForPaidAmount={action === 'pay'}
    />
  );
}
