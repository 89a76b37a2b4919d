import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommitmentList } from '@/components/commitments/CommitmentList';
import { FreeLimitCounter } from '@/components/commitments/FreeLimitCounter';
import { NoCommitments } from '@/components/commitments/NoCommitments';
import { useTabPlan } from '@/components/shell/useTabPlan';
import { TabScreen, TabScrollView } from '@/components/ui/TabScreen';

export default function CommitmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useTabPlan();
  return (
    <TabScreen
      title={t('commitments.title')}
      accessory={!plan.isPremium && <FreeLimitCounter plan={plan} />}
    >
      {plan.commitments.length === 0 ? (
        <TabScrollView>
          <NoCommitments tab="commitments" />
        </TabScrollView>
      ) : (
        <CommitmentList key={plan.profile.id} plan={plan} />
      )}
    </TabScreen>
  );
}
