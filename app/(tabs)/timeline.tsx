import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoCommitments } from '@/components/commitments/NoCommitments';
import { useTabPlan } from '@/components/shell/useTabPlan';
import { Timeline } from '@/components/timeline/Timeline';
import { TabScreen, TabScrollView } from '@/components/ui/TabScreen';

export default function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useTabPlan();

  if (plan.commitments.length === 0) {
    return (
      <TabScreen title={t('timeline.title')}>
        <TabScrollView>
          <NoCommitments tab="timeline" />
        </TabScrollView>
      </TabScreen>
    );
  }
  // The key returns the list to the current month after a rollover or a change of profile.
  return <Timeline key={`${plan.profile.id}:${plan.currentMonth}`} plan={plan} />;
}
