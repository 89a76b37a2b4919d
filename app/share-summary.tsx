import type { ReactElement } from 'react';

import { RequirePremium } from '@/components/premium/RequirePremium';
import { SummaryForm } from '@/components/reports/SummaryForm';

export default function ShareSummaryScreen(): ReactElement {
  return (
    <RequirePremium reason="share">
      <SummaryForm />
    </RequirePremium>
  );
}
