import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { tones } from '@/constants/colors';
import { FREE_COMMITMENT_LIMIT, listActiveCommitments } from '@/lib/planning/freeTier';
import { canAddCommitment, type Plan } from '@/lib/planning/plan';

export function FreeLimitCounter({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const activeCount = listActiveCommitments(plan.commitments, plan.currentMonth).length;
  return (
    <View
      accessible
      role="group"
      aria-label={t('commitments.counterLabel', { activeCount, limit: FREE_COMMITMENT_LIMIT })}
    >
      <Badge
        label={`${activeCount}/${FREE_COMMITMENT_LIMIT}`}
        tone={canAddCommitment(plan) ? tones.green : tones.coral}
      />
    </View>
  );
}
